import type { Allergen } from '../allergen';

/** Foods that may hold either peanuts or tree nuts. */
const MIXED_NUT_FOODS = `
  trail mix, granola, muesli, nougat, praline, brittle, candy bar, energy bar, protein bar,
  dukkah, dukka, mole, nutty, nutmeat, bombay mix`;

export const PEANUT: Allergen = {
  names: 'peanut, penut, nut, legume',
  sources: 'peanut*, groundnut, monkey nut, arachis, arachide, cacahuate, cacahuete, goober',
  foods: `
    ${MIXED_NUT_FOODS}, satay, sate, gado gado, kung pao, pad thai, massaman, dan dan, bamba, pb,
    pb 2, pbj, reeses, snickers, m m, cracker jack, chili crisp, chilli crisp, salsa macha,
    mandelona, pipian, suya, kare kare, maafe, skippy, jif, nutter butter, butterfinger,
    baby ruth, kacang, pecel, chikki, moongphali, bang bang sauce, chili crunch`,
  freeFromLabels: 'peanut free, nut free',
  falsePositives: `
    tree nut, pine nut, brazil nut, cashew nut, macadamia nut, pecan nut, pistachio nut,
    hazel nut, hickory nut, pignoli nut, tiger nut, soy nut, corn nut`,
};

export const TREE_NUT: Allergen = {
  names: 'tree nut, nut',
  sources: `
    almond*, cashew*, walnut*, pecan*, pistachio*, hazelnut*, macadamia*, filbert, cobnut,
    brazil nut, brazils, pine nut, pine kernel, pignoli*, pinoli, pinon, chestnut, marron,
    hickory nut, beechnut, candlenut, kukui, pili nut, ginkgo, shea nut, marcona, amande,
    noisette, badam, kaju, almendra, nueces, nocciola, mandel`,
  foods: `
    ${MIXED_NUT_FOODS}, marzipan, frangipane, amaretti, amaretto, frangelico, nocino, orgeat,
    nutella, gianduja, ferrero, macaron, macaroon, financier, dacquoise, florentine, biscotti,
    cantucci, baklava, turron, torrone, panforte, stollen, fruitcake, bakewell, linzer, mincemeat,
    pesto, romesco, muhammara, picada, korma, pasanda, waldorf, disaronno, orzata, noyaux,
    nesselrode, argan, mortadella, pink peppercorn, toblerone, tarator, ajo blanco, fesenjan,
    battenberg, rocky road, pralinee, larabar, nogada`,
  freeFromLabels: 'nut free',
  falsePositives: `
    water chestnut, chestnut mushroom, tiger nut, soy nut, corn nut, monkey nut, beurre noisette`,
};
