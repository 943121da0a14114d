import { z } from 'zod';
import { premiumRequestSchema } from './entitlement.js';

const dietaryTermSchema = z.string().trim().min(1).max(60);

export const recipeRequestSchema = premiumRequestSchema
  .extend({
    diet: z.array(dietaryTermSchema).max(30),
    allergies: z.array(dietaryTermSchema).max(40),
    maxPrep: z.int().min(5).max(240).describe('Total minutes, including cooking.'),
    household: z.int().min(1).max(12).describe('Number of people to serve.'),
    mealType: z.enum(['breakfast', 'lunch', 'dinner', 'snack']),
  })
  .meta({ id: 'RecipeRequest' });

const ingredientSchema = z
  .object({
    name: z.string().min(1).max(100),
    qty: z.number().min(0).max(100_000).describe('0 means "to taste".'),
    unit: z.string().max(30).describe('Empty for a count of whole items.'),
  })
  .meta({ id: 'GeneratedIngredient' });

export const recipeResponseSchema = z
  .object({
    id: z.uuid(),
    title: z.string().min(1).max(100),
    servings: z.int().min(1).max(12),
    prepMinutes: z.int().min(1).max(240),
    ingredients: z.array(ingredientSchema).min(1).max(30),
    steps: z.array(z.string().min(1).max(500)).min(1).max(20),
    tags: z.array(z.string().min(1).max(30)).max(6),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'RecipeResponse' });

export type RecipeRequest = z.infer<typeof recipeRequestSchema>;
export type RecipeResponse = z.infer<typeof recipeResponseSchema>;
