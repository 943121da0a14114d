import type { Allergen } from '../allergen';

import {
  BAKED_GOODS,
  BAKED_GOODS_FALSE_POSITIVES,
  BREADED_FOODS,
  PROCESSED_PROTEINS,
  SOY_SAUCES,
  STUFFED_PASTAS,
} from './sharedFoods';

const WHEAT_SPECIES = `
  wheat*, *wheat, durum, spelt, farro, emmer, einkorn, kamut, khorasan, triticale, bulgur,
  bulghur, bulgar, burghul, freekeh, frikeh, seitan, faro, grunkern`;

const FLOURS_AND_CEREALS = `
  *flour*, semolina, semola, farina, atta, maida, sooji, suji, rava, wondra, wholemeal, graham,
  couscous, cous cous, fregola, tabbouleh, tabouli, bran, cereal, granola, muesli, weetabix,
  multigrain, all purpose, self raising, self rising, roux`;

const BREADS = `
  *bread*, *dough*, *crumb*, *crust, loaf, roll, toast, baguette, ficelle, boule, batard,
  ciabatta, focaccia, bagel, bialy, challah, pumpernickel, rye, pita, pitta, lavash, roti,
  chapati, chapatti, paratha, puri, injera, tortilla, wrap, bap, crumpet, bannock, pretzel,
  grissini, crostini, bruschetta, crouton, panko, rusk, zwieback, matzo, matzoh, matzah, cracker,
  saltine, ritz, triscuit, digestive, oreo, speculoos, biscoff, filo, phyllo, kataifi, brik,
  pie shell, pate brisee, pate sucree, pate sablee, crumble, streusel, pizza, calzone, sandwich,
  panini, burrito, quesadilla, empanada, samosa, pasty, ice cream cone, pain de mie,
  pain de campagne, levain, poolish, biga, starter, kaiser, bloomer, stottie, bolillo, hoagie,
  hoagy, hallah, farfel, wrapper, tarte, galette, vol au vent, khubz, barbari, kulcha, toastie,
  lahmacun, manakish, taralli, friselle, shokupan, mantou, bhatura, torta, cruffin, chimichanga,
  pirozhki, knish, borek, yufka, stroopwafel`;

const PASTAS = `
  pasta, spaghetti*, linguine, linguini, fettuccine, fettucine, fettuccini, tagliatelle,
  tagliolini, pappardelle, bucatini, perciatelli, capellini, angel hair, vermicelli, macaroni,
  mac and cheese, mac n cheese, elbow, penne, rigatoni, ziti, mostaccioli, paccheri, fusilli,
  rotini, gemelli, cavatappi, cavatelli, farfalle, bow tie, orecchiette, conchiglie, campanelle,
  radiatori, trofie, strozzapreti, casarecce, ditalini, ditali, tubetti, orzo, risoni, pastina,
  stelline, acini di pepe, fideo, bigoli, tonnarelli, tortiglioni, trenette, tagliarini,
  taglierini, pizzoccheri, gnocchetti, strascinati, torchio, stellini, garganelli, mafalde,
  mafaldine, malloreddus, lumache, lumaconi, conchiglioni, pici, anelli, rotelle, cellentani,
  calamarata, maccheroni, ptitim, mein, chifferi, fusilloni, sedani, maltagliati, corzetti,
  busiate, filini, stortini, gigli, reginette, jumbo shell, small shell, medium shell, *noodle,
  udon, soba, somen, ramen, lo mein, chow mein, wonton, won ton, gyoza, dumpling, potsticker, bao,
  momo, hokkien, ramyeon, ramyun, farfalline, fregula, moghrabieh, maftoul, sevai`;

const OTHER_WHEAT_FOODS = `
  beer, ale, lager, stout, porter, pilsner, malt*, bechamel, mornay, white sauce, veloute,
  condensed soup, soup mix, cream of mushroom, cream of chicken, cream of celery, tempura,
  falafel, fried onion, crispy onion, onion ring, licorice, liquorice, black pudding, haggis,
  suet, guinness, budweiser, demi glace, trahana, twix, kit kat, malteser, cheerio, shreddies,
  grape nut, hing, asafoetida, asafetida, shake n bake, cheez it, kishk, dalia, upma`;

const WHEAT_FOODS = [
  FLOURS_AND_CEREALS,
  BREADS,
  PASTAS,
  OTHER_WHEAT_FOODS,
  BAKED_GOODS,
  BREADED_FOODS,
  STUFFED_PASTAS,
  SOY_SAUCES,
  PROCESSED_PROTEINS,
].join();

const GRAIN_SUBSTITUTES = [
  {
    bases: `
      rice, corn, maize, almond, coconut, chickpea, garbanzo, gram, besan, lentil, bean, pea,
      potato, tapioca, cassava, arrowroot, quinoa, millet, sorghum, teff, amaranth, soy, soya,
      chestnut, hazelnut, peanut, nut, lupin, plantain, masa`,
    foods: 'flour',
  },
  {
    bases: `
      rice, rice stick, glass, cellophane, bean thread, mung bean, kelp, shirataki, konjac,
      zucchini, courgette, sweet potato, chickpea, lentil`,
    foods: 'noodle, vermicelli, vermicelli noodle, pasta',
  },
  { bases: 'corn', foods: 'tortilla' },
  { bases: 'rice', foods: 'bran' },
  { bases: 'lettuce', foods: 'wrap' },
];

const GRAIN_FALSE_POSITIVES = `
  buckwheat flour, buckwheat, spaghetti squash, pasta sauce, spaghetti sauce, pizza sauce,
  ginger ale, ginger beer, root beer, breadfruit, sweetbread, floury, crumbled, maltodextrin,
  plastic wrap, rice paper wrapper, rice paper roll, rice wrapper, all purpose potato,
  ${BAKED_GOODS_FALSE_POSITIVES}`;

export const WHEAT: Allergen = {
  names: 'wheat, weat, flour, bread, pasta, grain, cereal',
  sources: WHEAT_SPECIES,
  foods: `${WHEAT_FOODS}, gluten`,
  freeFromLabels: 'wheat free, gluten free, flourless, grain free',
  substitutes: [...GRAIN_SUBSTITUTES, { bases: 'oat', foods: 'flour, bran' }],
  falsePositives: `${GRAIN_FALSE_POSITIVES}, long grain, short grain, medium grain, grain mustard`,
};

export const GLUTEN: Allergen = {
  names: 'gluten, glutten, glutin, celiac, coeliac',
  sources: 'barley, rye, triticale',
  // EU law counts oats as a gluten cereal, unless they are labelled gluten-free.
  foods: `
    ${WHEAT_FOODS}, ${WHEAT_SPECIES}, oat, oatmeal, oatmilk, porridge, flapjack, worcestershire,
    marmite, vegemite, brewers yeast, yeast extract, brown sauce, ovaltine, horlicks, corn flake,
    rice krispies, mixed grain, whole grain, ryvita, orzotto, barleycorn, mugicha, kvass`,
  freeFromLabels: 'gluten free, grain free',
  substitutes: GRAIN_SUBSTITUTES,
  falsePositives: `${GRAIN_FALSE_POSITIVES}, whole grain mustard`,
};
