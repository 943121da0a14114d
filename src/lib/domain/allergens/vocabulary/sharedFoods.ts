/** Foods that are usually made with wheat flour, milk or butter, and egg. */
export const BAKED_GOODS = `
  *cake*, cookie, biscuit, biscotti, cantucci, brownie, blondie, muffin, scone, waffle, crepe,
  blini, blintz, doughnut, donut, beignet, churro, fritter, croissant, brioche, danish, pastry,
  choux, eclair, profiterole, madeleine, ladyfinger, lady finger, savoiardi, sponge, genoise,
  gateau, torte, tart, tartlet, strudel, baklava, cannoli, panettone, pandoro, stollen, babka,
  kugel, gingerbread, gingersnap, snickerdoodle, wafer, pizzelle, tuile, tiramisu, trifle,
  clafoutis, cobbler, quiche, souffle, popover, yorkshire pudding, batter, french toast,
  cornbread, banana bread, pie, bun, naan, hush puppy, pain au chocolat, baking mix, bisquick,
  gougere, frangipane, financier`;

export const BAKED_GOODS_FALSE_POSITIVES = `
  rice cake, tart apple, tart cherry, tart green apple, pie spice, pie pumpkin, cake yeast`;

export const STUFFED_PASTAS = `
  ravioli, tortellini, tortelloni, agnolotti, cappelletti, mezzelune, cannelloni, manicotti,
  lasagna, lasagne, gnocchi, gnudi, pierogi, pelmeni, spaetzle, spaetzel, spatzle, carbonara`;

/** Foods that are coated or bound with crumbs, and often with egg or milk. */
export const BREADED_FOODS = `
  breaded, battered, nugget, schnitzel, croquette, meatball, meatloaf, fish finger, fish stick,
  katsu, goujon, stuffing, arancini`;

export const SOY_SAUCES = `
  soy sauce, soya sauce, shoyu, teriyaki, hoisin, ponzu, kecap, ketjap, oyster sauce,
  stir fry sauce, bean paste, gochujang, doenjang, doubanjiang, ssamjang, miso, yakisoba,
  yakitori, tonkatsu, eel sauce, unagi sauce, char siu, bulgogi, maggi, dumpling sauce, xo sauce,
  tsuyu, mentsuyu, general tso, kung pao, szechuan sauce, sweet and sour sauce, dark soy,
  light soy, bean sauce, kochujang, denjang, toban djan, tuong, chunjang, tianmianjiang,
  golden mountain, kikkoman, yakiniku, okonomiyaki, katsu sauce, poke sauce,
  oyster flavored sauce, oyster flavoured sauce, korean bbq sauce, asian dressing, mapo`;

export const MAYONNAISE_SAUCES = `
  mayo, mayonnaise, aioli, alioli, allioli, remoulade, tartar sauce, tartare sauce, salad cream,
  miracle whip, thousand island, russian dressing, marie rose, burger sauce, fry sauce, ranch,
  caesar, coleslaw, potato salad, gribiche, rouille, kewpie, green goddess, salad dressing,
  hellmann, best foods, yum yum sauce, bang bang sauce, honey mustard dressing, cheese dressing,
  creamy dressing`;

/** Meat substitutes and processed meats, which commonly contain wheat or soy. */
export const PROCESSED_PROTEINS = `
  sausage, chipolata, hot dog, frankfurter, veggie burger, vegan burger, vegetarian burger,
  veggie mince, vegan mince, meat substitute, meatless, mock duck, tofurky, surimi,
  imitation crab, crab stick, seafood stick, bouillon, stock cube, gravy, bratwurst, bockwurst,
  weisswurst, banger, oxo, bisto, knorr`;

export const MIXED_SEAFOOD = `
  frutti di mare, fruits de mer, bouillabaisse, cioppino, paella, gumbo, chowder, ceviche, sushi,
  sashimi, surimi, seafood stick, kimchi, xo sauce, tom yum, laksa, fish stock, fish broth, fumet,
  marinara mix, marisco, fideua, shacha`;
