import { createRequiredTextSchema, normalizeSearchText } from './text';

const MAX_NAME_LENGTH = 30;

export interface Person {
  id: string;
  name: string;
  isSelf: boolean;
  /** Index into the theme's avatar colors. */
  colorIndex: number;
}

export const personNameSchema = createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a name.');

/** Rejects the name of any of `otherPeople`, because filters and pickers show names alone. */
export function createUniqueNameSchema(otherPeople: Person[]) {
  const existingNames = otherPeople.map(({ name }) => normalizeSearchText(name));
  return personNameSchema.refine(
    (name) => !existingNames.includes(normalizeSearchText(name)),
    'Someone already has that name. Add an initial or a nickname.',
  );
}
