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
    position INTEGER PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) > 0)
  ) STRICT`,
  `CREATE TABLE recipePreference (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    ${defineJsonArrayColumn('diets')},
    maxPrepMinutes INTEGER NOT NULL CHECK (maxPrepMinutes > 0),
    householdSize INTEGER NOT NULL CHECK (householdSize > 0),
    mealType TEXT NOT NULL CHECK (mealType IN ('breakfast', 'lunch', 'dinner', 'snack'))
  ) STRICT`,
];
