import type { Allergen } from '../allergen';

import {
  BAKED_GOODS,
  BAKED_GOODS_FALSE_POSITIVES,
  BREADED_FOODS,
  STUFFED_PASTAS,
} from './sharedFoods';

const CHEESES = `
  *cheese*, cheesy, fromage, formaggio, queso, quesadilla, kase, cheddar, parmesan, parm,
  parmigiano, parmigiana, reggiano, grana, padano, pecorino, romano, asiago, mozzarella,
  bocconcini, burrata, stracciatella, fior di latte, provolone, scamorza, caciocavallo, fontina,
  taleggio, gorgonzola, dolcelatte, mascarpone, ricotta, robiola, stracchino, montasio, piave,
  brie, camembert, chevre, roquefort, comte, beaufort, cantal, morbier, reblochon, raclette,
  epoisses, munster, muenster, mimolette, neufchatel, boursin, port salut, saint andre, tomme,
  bleu, gruyere, emmental*, emmenthal*, appenzeller, vacherin, swiss, jarlsberg, havarti, gouda,
  edam, leerdammer, maasdam, limburger, tilsit, quark, manchego, mahon, idiazabal, cabrales, feta,
  halloumi, haloumi, kasseri, kefalotyri, graviera, manouri, mizithra, paneer, cotija, oaxaca,
  panela, asadero, requeson, monterey jack, pepper jack, colby, longhorn, velveeta, stilton,
  cheshire, wensleydale, leicester, gloucester, lancashire, caerphilly, cambozola, babybel,
  philadelphia, laughing cow, fondue, rarebit, fiore sardo, parmiggiano, maytag, montrachet,
  bel paese, brillat savarin, saint marcellin, banon, valencay, crottin, fourme, ossau, garrotxa,
  sbrinz, kashkaval, akkawi, mexican blend, quesillo, chaource, langres, livarot, maroilles,
  pont leveque, nectaire, abondance, brebis, caciotta, crescenza, castelmagno, tetilla, roncal,
  valdeon, chihuahua, kashar, anthotyro, danbo, harzer, yarg, cheez*, mozz, cacio, oaxacan,
  gournay, dairylea, kraft single, twarog, chhena`;

const MILK_PRODUCTS = `
  *milk*, *butter*, *cream*, creme, crema, *yogurt*, *yoghurt*, yogourt, froyo, skyr, kefir,
  labneh, labne, lebneh, lassi, ayran, dahi, curd, khoa, khoya, malai, smetana, kaymak, ghee,
  beurre, lait, latte, leche, cajeta, half and half, half n half, half half, whipped topping,
  cool whip, chantilly, margarine, custard, flan, pudding, blancmange, mousse, panna cotta,
  gelato, kulfi, sherbet, semifreddo, parfait, kheer, eggnog, cappuccino, baileys, horlicks,
  ovaltine, protein powder, smoothie, infant formula, baby formula, kajmak, niter kibbeh, smen,
  tortoni, trahana, plugra, lurpak, kerrygold, land o lakes, carnation, elmlea, yakult, nesquik,
  milo, coffee mate, angel delight, kashk, kishk, shrikhand, fage, chobani`;

const SWEETS = `
  chocolate, choc, ganache, fudge, caramel, toffee, nougat, praline, nutella, gianduja, frosting,
  icing, hot cocoa, cocoa mix, candy bar, m m, snickers, hershey, cadbury, heath bar, kit kat,
  twix, mars bar, milky way, smarties, malteser, reeses, toblerone, shortbread, shortcrust,
  digestive, crumble, streusel, flapjack, pie crust, pie shell, tart shell, pate brisee,
  pate sucree, pate sablee, rasgulla, gulab jamun, barfi, burfi`;

const SAUCES_AND_DISHES = `
  pesto, alfredo, bechamel, mornay, white sauce, hollandaise, bearnaise, roux, veloute,
  vodka sauce, ranch, caesar, green goddess, tzatziki, raita, korma, tikka masala, makhani,
  stroganoff, bisque, chowder, gratin, dauphinoise, scalloped potato, mashed potato,
  instant potato, risotto, moussaka, spanakopita, pizza, calzone, nacho, garlic bread, crouton,
  frittata, buffalo sauce, mortadella, newburg, creamy dressing, tarte, galette, paratha,
  tikka sauce, italian breadcrumb, seasoned breadcrumb, soda bread, cheeto, dorito,
  goldfish cracker`;

const PLANT_MILKS = `
  almond, cashew, coconut, flax, hazelnut, hemp, macadamia, nut, oat, pea, plant, rice, soy, soya,
  quinoa, walnut, pistachio, sesame, tiger nut`;

export const DAIRY: Allergen = {
  names: `
    dairy, diary, milk, cow milk, cows milk, lactose, lactos, cmpa, cmpi, cma, mspi, galactosemia,
    cheese, butter, cream, yogurt, yoghurt`,
  sources: `
    whey, casein*, lactalbumin, lactoglobulin, lactoferrin, milk solid, milk fat, butterfat,
    non dairy creamer, non dairy coffee creamer, non dairy whipped topping, cow, goat milk,
    goats milk, sheep milk, sheeps milk, buffalo milk`,
  foods: [
    CHEESES,
    MILK_PRODUCTS,
    SWEETS,
    SAUCES_AND_DISHES,
    BAKED_GOODS,
    BREADED_FOODS,
    STUFFED_PASTAS,
  ].join(),
  freeFromLabels: 'dairy free, milk free, non dairy, vegan, plant based',
  substitutes: [
    { bases: PLANT_MILKS, foods: 'milk, milk yogurt, milk yoghurt' },
    { bases: 'cashew, coconut, oat, soy, soya', foods: 'cream, yogurt, yoghurt' },
    {
      bases: `
        peanut, creamy peanut, almond, creamy almond, cashew, hazelnut, pistachio, nut, soy nut,
        seed, sunflower, sun, sesame, apple, pear, pumpkin, cocoa, cacao, coconut, shea`,
      foods: 'butter',
    },
  ],
  falsePositives: `
    butternut, buttercup squash, butter bean, butter lettuce, butterhead, butterfl*, butterfish,
    cream of tartar, cream of coconut, creamed coconut, cream soda, cream sherry, creamer potato,
    creme de cassis, creme de menthe, milk thistle, milkfish, cheesecloth, bean curd,
    custard apple, swiss chard, romano bean, romano pepper, icing sugar, cake flour, pastry flour,
    ${BAKED_GOODS_FALSE_POSITIVES}`,
};
