import type { Allergen } from '../allergen';

import { MAYONNAISE_SAUCES, PROCESSED_PROTEINS, SOY_SAUCES } from './sharedFoods';

export const SOY: Allergen = {
  names: 'soy, soya, soja, mspi, legume',
  sources: 'soybean, soya bean, edamame, natto, yuba, okara, kinako',
  foods: `
    ${SOY_SAUCES}, ${PROCESSED_PROTEINS}, soy*, tofu*, bean curd, aburaage, tempeh, tamari,
    liquid amino, lecithin, tvp, vegetable protein, fermented black bean, chinese black bean,
    salted black bean, crisco, douchi, chili crisp, margarine, shortening, chocolate,
    protein powder, worcestershire, vegan butter, vegan cheese, vegenaise, vegan mayo,
    vegan mayonnaise, impossible, plant based meat, beyond burger, beyond meat, bragg, inari,
    doufu, tahu, tempe`,
  freeFromLabels: 'soy free, soya free',
};

export const SESAME: Allergen = {
  names: 'sesame, seseme, sesami',
  sources: 'sesame*, sesamum, benne, gingelly, til, ajonjoli, tahini, tahina, tehina',
  foods: `
    hummus, houmous, hommus, humous, baba ghanoush, baba ganoush, baba ghanouj, moutabal, mutabal,
    halva, halvah, halwa, zaatar, za atar, zatar, dukkah, dukka, gomasio, gomashio, goma,
    furikake, togarashi, shichimi, everything bagel, everything seasoning, bagel seasoning,
    falafel, simit, pasteli, burger bun, hamburger bun, seeded bun, seeded bread, seeded roll,
    multigrain bread, mixed seed, seed mix, hoisin, teriyaki, stir fry sauce, ssamjang, bulgogi,
    dan dan, chili crisp, chili oil, chilli oil, goddess dressing, pipian, rayu, gingili, mole,
    sushi, hummous, houmus, baba ganouj, zahtar, halawa, simsim, gomadare, gomae, nerigoma, kaak,
    tarator, japchae, chili crunch, asian dressing, poke sauce, korean bbq sauce`,
  freeFromLabels: 'sesame free',
};

export const MUSTARD: Allergen = {
  names: 'mustard',
  sources: 'mustard*, moutarde, mostarda, senf, sarson, karashi',
  foods: `
    ${MAYONNAISE_SAUCES}, dijon*, grey poupon, colmans, vinaigrette, french dressing, piccalilli,
    chow chow, pickle, relish, gherkin, cornichon, pickling spice, panch phoron, sambar,
    barbecue sauce, bbq sauce, wasabi, deviled, devilled, old bay, hot dog, sausage, mizuna,
    curry, vindaloo, madras, vadouvan, rai, kasundi, ravigote, sauce diable, coleman,
    carolina gold sauce, achar, gai choy`,
  freeFromLabels: 'mustard free',
  falsePositives: 'curry leaf',
};

export const CELERY: Allergen = {
  names: 'celery, cellery',
  sources: 'celery*, celeriac, celeri',
  foods: `
    mirepoix, soffritto, sofrito, holy trinity, stock, broth, bouillon, consomme, gravy, soup,
    bouquet garni, old bay, cajun seasoning, creole seasoning, seasoned salt, poultry seasoning,
    stuffing, waldorf, bloody mary, v 8, vegetable juice, giardiniera, marmite, bolognese, lovage,
    demi glace, glace de viande, ragu, oxo, bisto, knorr, vegeta, herbamare, clamato,
    creole spice, cajun spice, bovril, maggi, beau monde, suppengrun`,
  freeFromLabels: 'celery free',
};

export const LUPIN: Allergen = {
  names: 'lupin, lupine, legume',
  sources: 'lupin*, altramuz, altramuces, tremoco, tarwi',
  foods: '',
};

export const SULFITES: Allergen = {
  names: 'sulfite, sulphite, sulfate, sulphate, sulfur, sulphur, so 2',
  sources: `
    *sulfite, *sulphite, sulfur dioxide, sulphur dioxide, e 220, e 221, e 222, e 223, e 224,
    e 226, e 227, e 228`,
  foods: `
    wine, sherry, port, marsala, madeira, vermouth, champagne, prosecco, cava, sauternes,
    vin santo, chardonnay, sauvignon, riesling, pinot, merlot, cabernet, chianti, burgundy,
    zinfandel, shaoxing, cider, beer, ale, lager, balsamic, vinegar, vinaigrette, dijon,
    dried fruit, dried apricot, dried apple, dried fig, dried mango, dried peach, dried pear,
    dried pineapple, dried cranberry, dried cherry, dried tomato, sundried tomato, raisin,
    sultana, currant, prune, mixed peel, candied, glace, maraschino, mincemeat,
    desiccated coconut, shredded coconut, coconut flake, flaked coconut, bottled lemon juice,
    bottled lime juice, grape juice, cordial, molasses, sauerkraut, pickle*, relish, gherkin,
    cornichon, caper, pepperoncini, horseradish, instant potato, potato flake, verjus, verjuice,
    lillet, dubonnet, byrrh, cocchi, noilly, amontillado, oloroso, fino, moscato, muscat,
    muscadet, cremant, barolo, beaujolais, bordeaux, chablis, rioja, shiraz, syrah, malbec,
    vouvray, valpolicella, gewurztraminer, albarino, banyuls, retsina, sangria, dry white,
    dry red, sausage, shrimp, prawn, sulfured, sulphured, craisin, from concentrate`,
  freeFromLabels: 'sulfite free, sulphite free, unsulfured, unsulphured',
  falsePositives: 'ginger ale',
};
