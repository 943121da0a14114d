import type { Allergen } from '../allergen';

const TOMATO_FOODS = `
  tomato*, passata, marinara, ketchup, catsup, salsa, pico de gallo, pomodoro, arrabbiata,
  bolognese, ragu, pizza, pasta sauce, spaghetti sauce, barbecue sauce, bbq sauce, baked bean,
  enchilada sauce`;

const CAPSICUM_FOODS = `
  pepper, capsicum, chili, chilli, chile, paprika, pimenton, pimento, cayenne, jalapeno, serrano,
  habanero, poblano, ancho, chipotle, guajillo, scotch bonnet, pepperoncini, harissa, sriracha,
  tabasco, hot sauce, sambal, gochujang, gochugaru, salsa, curry, taco seasoning, chorizo`;

const PEPPERCORNS = 'black pepper, white pepper, salt and pepper';

const PORK_FOODS = `
  pork, bacon, ham, gammon, lard, lardon, pancetta, guanciale, prosciutto, speck, salami,
  pepperoni, chorizo, sausage, mortadella, andouille, kielbasa, bratwurst, hot dog, spare rib,
  gelatin*`;

const BEEF_FOODS = `
  beef, veal, steak, brisket, sirloin, chuck, oxtail, short rib, pastrami, mince, hamburger,
  burger, meatball, suet, tallow, gelatin*`;

const POULTRY_FOODS = 'chicken, turkey, duck, goose, hen, quail, poussin, capon, schmaltz';
const ONION_FOODS = 'onion, shallot, scallion, leek, chive, mirepoix, soffritto, sofrito';
const GARLIC_FOODS = 'garlic*, aioli, pesto, chimichurri, tzatziki, gremolata, toum';
const CHICKPEA_FOODS = 'hummus, houmous, falafel, besan, gram flour, chana, aquafaba, socca';

/** Foods outside the labelling laws that have derived foods or several members. */
const FAMILIES: Allergen[] = [
  {
    names: 'corn, maize',
    foods: `
      corn*, sweetcorn, popcorn, polenta, grits, hominy, masa, tortilla, taco shell, tostada,
      nacho, tamale, arepa, dextrose, maltodextrin, baking powder, powdered sugar,
      confectioners sugar`,
    falsePositives: 'cornichon, corned beef, cornish',
  },
  { names: 'oat', foods: 'oat*, porridge, granola, muesli, flapjack' },
  { names: 'rice', foods: 'risotto, arborio, basmati, paella, sushi, mochi, mirin, sake, congee' },
  { names: 'coconut', foods: 'coco, copra, macaroon, laksa' },
  { names: 'buckwheat', foods: 'soba, kasha, blini' },
  {
    names: 'legume, pulse',
    foods: `
      *bean, pea, chickpea, garbanzo, lentil, dal, dhal, daal, cannellini, fava, haricot,
      mangetout, edamame, tofu, tempeh, carob, fenugreek, ${CHICKPEA_FOODS}`,
  },
  { names: 'chickpea, chick pea, garbanzo', foods: CHICKPEA_FOODS },
  { names: 'lentil', foods: 'dal, dhal, daal, masoor, papadum, poppadom' },
  { names: 'pea', foods: 'mangetout, petits pois, sugar snap, mixed vegetable' },
  { names: 'tomato', foods: TOMATO_FOODS },
  {
    names: 'capsicum, bell pepper, sweet pepper, red pepper, green pepper, chili, chilli, chile',
    foods: CAPSICUM_FOODS,
    falsePositives: PEPPERCORNS,
  },
  {
    names: 'nightshade',
    foods: `${TOMATO_FOODS}, ${CAPSICUM_FOODS}, potato, gnocchi, eggplant, aubergine, tomatillo, goji`,
    falsePositives: `${PEPPERCORNS}, sweet potato`,
  },
  { names: 'onion', foods: ONION_FOODS },
  { names: 'garlic', foods: GARLIC_FOODS },
  { names: 'allium', foods: `${ONION_FOODS}, ${GARLIC_FOODS}, ramp` },
  {
    names: 'mushroom, fungus, fungi',
    foods: `
      shiitake, porcini, cremini, crimini, portobello, portabella, chanterelle, morel, enoki,
      maitake, cep, truffle, duxelles, quorn`,
  },
  {
    names: 'citrus',
    foods: `
      lemon*, lime*, orange*, grapefruit, mandarin, tangerine, clementine, satsuma, kumquat,
      pomelo, yuzu, bergamot, citron, marmalade, mixed peel, ponzu, cointreau, triple sec,
      grand marnier`,
  },
  { names: 'berry', foods: '*berry, *currant, acai' },
  ...['strawberry', 'raspberry', 'blueberry', 'blackberry'].map((names) => ({
    names,
    foods: 'berry, summer fruit, forest fruit',
  })),
  { names: 'stone fruit', foods: 'peach, nectarine, apricot, plum, prune, cherry, damson, pluot' },
  { names: 'melon', foods: '*melon, cantaloupe, honeydew, galia' },
  { names: 'apple', foods: 'apple*, cider, calvados, granny smith, bramley' },
  { names: 'grape', foods: 'raisin, sultana, currant, wine, balsamic, verjuice' },
  { names: 'avocado', foods: 'guacamole' },
  { names: 'banana', foods: 'plantain, banoffee' },
  { names: 'latex', foods: 'banana, plantain, avocado, guacamole, kiwi*, chestnut, papaya' },
  { names: 'chocolate, cocoa, cacao', foods: 'choc, brownie, nutella, ganache, mocha, fudge' },
  { names: 'yeast', foods: '*bread, *dough, marmite, vegemite, beer, bun, bagel, pizza' },
  { names: 'pork, pig', foods: PORK_FOODS },
  { names: 'beef', foods: BEEF_FOODS },
  { names: 'poultry', foods: POULTRY_FOODS },
  {
    names: 'red meat, alpha gal, mammal, mammalian',
    foods: `${PORK_FOODS}, ${BEEF_FOODS}, meat, lamb, mutton, goat, venison, bison, rabbit`,
  },
];

/** Names of one food, mostly its US and British ones. */
const SYNONYMS = [
  'eggplant, aubergine, brinjal',
  'zucchini, courgette',
  'cilantro, coriander',
  'arugula, rocket, rucola',
  'beet, beetroot',
  'rutabaga, swede',
  'fava, broad bean',
  'flax, flaxseed, linseed',
  'kiwi, kiwifruit',
  'papaya, pawpaw',
  'gelatin, gelatine',
  'msg, monosodium glutamate',
  'sunflower, sunbutter',
  'pumpkin seed, pepita',
];

export const FOOD_FAMILIES: readonly Allergen[] = [
  ...FAMILIES,
  ...SYNONYMS.map((names) => ({ names, foods: '' })),
];
