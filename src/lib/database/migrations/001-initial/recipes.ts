import { defineInstantColumn, defineJsonArrayColumn, ID_COLUMN } from './columns';

export const RECIPE_STATEMENTS = [
  `CREATE TABLE recipe (
    ${ID_COLUMN},
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 100),
    servings INTEGER NOT NULL CHECK (servings > 0),
    prepMinutes INTEGER NOT NULL CHECK (prepMinutes >= 0),
    ${defineJsonArrayColumn('ingredients')},
    ${defineJsonArrayColumn('steps')},
    ${defineJsonArrayColumn('tags')},
    searchText TEXT NOT NULL,
    ${defineInstantColumn('createdAt')}
  ) STRICT`,
  'CREATE INDEX recipe_searchText ON recipe (searchText)',
  `CREATE TABLE allergy (
    position INTEGER PRIMARY KEY CHECK (position BETWEEN 0 AND 39),
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60)
  ) STRICT`,
  `CREATE TABLE recipePreference (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    ${defineJsonArrayColumn('diets')},
    maxPrepMinutes INTEGER NOT NULL CHECK (maxPrepMinutes BETWEEN 5 AND 240),
    householdSize INTEGER NOT NULL CHECK (householdSize BETWEEN 1 AND 12),
    mealType TEXT NOT NULL CHECK (mealType IN ('breakfast', 'lunch', 'dinner', 'snack'))
  ) STRICT`,
];
