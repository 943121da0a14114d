import type { Allergen } from '../allergen';

import {
  BAKED_GOODS,
  BAKED_GOODS_FALSE_POSITIVES,
  BREADED_FOODS,
  MAYONNAISE_SAUCES,
  STUFFED_PASTAS,
} from './sharedFoods';

const EGG_DISHES = `
  egg*, yolk, huevo, oeuf, tamago*, omelet, omelette, frittata, shakshuka, strata, benedict,
  spanish tortilla, fried rice, pad thai, avgolemono, hollandaise, bearnaise, mousseline, tempura,
  quorn, surimi, imitation crab, crab stick, matzo ball, latke, chawanmushi, okonomiyaki, migas,
  menemen, ajitama, croque madame, toad in the hole, matzo brei, deviled, devilled`;

const DESSERTS = `
  meringue, pavlova, macaron, macaroon, amaretti, dacquoise, custard, flan, pudding, mousse,
  creme brulee, creme caramel, creme anglaise, creme patissiere, zabaglione, zabaione, sabayon,
  lemon curd, lime curd, orange curd, fruit curd, ice cream, gelato, semifreddo, nougat, torrone,
  turron, marzipan, marshmallow fluff, marshmallow creme, marshmallow cream, royal icing,
  advocaat, angel food, eton mess, de nata, kaya`;

const EGG_DOUGHS = `
  challah, noodle, fresh pasta, pasta dough, pasta sheet, tagliatelle, tagliolini, pappardelle,
  fettuccine, fettucine, lo mein, chow mein, ramen, wonton, won ton, dumpling, pate sucree,
  pate sablee, fresh linguine, fresh spaghetti, hokkien, spring roll`;

export const EGG: Allergen = {
  names: 'egg, yolk',
  sources: 'albumen, albumin, ovalbumin, ovomucoid, ovomucin, ovovitellin, lysozyme, egg beater',
  foods: [
    EGG_DISHES,
    DESSERTS,
    EGG_DOUGHS,
    MAYONNAISE_SAUCES,
    BAKED_GOODS,
    BREADED_FOODS,
    STUFFED_PASTAS,
  ].join(),
  freeFromLabels: 'egg free, eggless, vegan, plant based',
  substitutes: [
    { bases: 'flax, flaxseed, chia', foods: 'egg' },
    {
      bases: `
        rice, rice stick, glass, cellophane, bean thread, soba, buckwheat, udon, somen, kelp,
        shirataki, zucchini, courgette, sweet potato`,
      foods: 'noodle',
    },
  ],
  falsePositives: `
    eggplant, custard apple, cake flour, pastry flour, ${BAKED_GOODS_FALSE_POSITIVES}`,
};
