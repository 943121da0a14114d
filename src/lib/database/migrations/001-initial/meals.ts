import { defineBooleanColumn, defineDateColumn, defineInstantColumn, ID_COLUMN } from './columns';

export const MEAL_STATEMENTS = [
  `CREATE TABLE mealEntry (
    ${ID_COLUMN},
    ${defineDateColumn('date')},
    slot TEXT NOT NULL CHECK (slot IN ('breakfast', 'lunch', 'dinner', 'snack')),
    text TEXT CHECK (length(text) BETWEEN 1 AND 100),
    recipeId TEXT REFERENCES recipe (id),
    servings INTEGER CHECK (servings > 0),
    UNIQUE (date, slot),
    CHECK ((text IS NULL) <> (recipeId IS NULL))
  ) STRICT`,
  'CREATE INDEX mealEntry_recipe ON mealEntry (recipeId)',
  `CREATE TABLE groceryList (
    ${ID_COLUMN},
    ${defineDateColumn('fromDate')},
    ${defineDateColumn('toDate')},
    plannedText TEXT NOT NULL,
    priceLabel TEXT,
    ${defineInstantColumn('createdAt')},
    CHECK (fromDate <= toDate)
  ) STRICT`,
  `CREATE TABLE groceryItem (
    ${ID_COLUMN},
    listId TEXT NOT NULL REFERENCES groceryList (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 100),
    qty REAL NOT NULL CHECK (qty >= 0),
    unit TEXT NOT NULL,
    estPrice INTEGER CHECK (estPrice >= 0),
    ${defineBooleanColumn('hasEnteredPrice')},
    ${defineBooleanColumn('checked')},
    sourceKey TEXT
  ) STRICT`,
  'CREATE INDEX groceryItem_list ON groceryItem (listId, position)',
];
