import fc from 'fast-check';

import { findAllergenMatches } from './findAllergenMatches';
import { ALLERGENS } from './vocabulary';

// Every expectation in this file is model-labelled.

function splitNames(names: string): string[] {
  return names.split('|').map((name) => name.trim());
}

function splitPhrases(phrases = ''): string[] {
  return splitNames(phrases.replace(/,/g, '|').replace(/\*/g, '')).filter(Boolean);
}

function expectAllToMatch(allergy: string, names: string) {
  expect(findAllergenMatches(splitNames(names), [allergy])).toEqual(splitNames(names));
}

function expectNoneToMatch(allergy: string, names: string) {
  expect(findAllergenMatches(splitNames(names), [allergy])).toEqual([]);
}

it.each([
  [
    'dairy',
    'ghee | Gruyère | crème fraîche | half-and-half | buttermilk | pesto | sodium caseinate',
  ],
  ['egg', 'mayonnaise | yolks | meringue nests | fresh tagliatelle | aïoli | eggnog'],
  ['gluten', 'pearl barley | rolled oats | panko | orzo | malt vinegar | seitan | soy sauce'],
  ['wheat', 'self-raising flour | couscous | flatbreads | won-ton skins | udon | spelt'],
  ['peanuts', 'groundnut oil | satay sauce | mixed nuts | arachis oil'],
  ['tree nuts', 'marzipan | pine nuts | Nutella | almondmilk | pralines | basil pesto'],
  ['fish', 'anchovies | swordfish | Worcestershire sauce | dashi | Caesar dressing | mahi-mahi'],
  ['crustaceans', 'king prawns | crabmeat | crawfish | Thai red curry paste'],
  ['molluscs', 'oyster sauce | calamari | octopuses | bay scallops'],
  ['soya', 'tofu | edamame | tamari | white miso | soybean oil | hoisin'],
  ['sesame', 'tahini | houmous | za’atar | halva'],
  ['mustard', 'Dijon | piccalilli | curry powder'],
  ['celery', 'celeriac | chicken stock | mirepoix'],
  ['lupin', 'lupin flour | lupini beans'],
  ['sulphites', 'white wine | dried apricots | sodium metabisulfite | E220'],
])('matches the derived foods of %s', expectAllToMatch);

it.each([
  ['dairy', 'Cheez-Its | Kraft singles | cacio e pepe | Italian breadcrumbs'],
  ['egg', 'Hellmann’s | angel food | blue cheese dressing | fresh linguine'],
  ['peanuts', 'Skippy | Jif | Butterfinger'],
  ['wheat', 'Shake ’n Bake | toasties | momos | Kikkoman'],
  ['fish', 'Lea & Perrins | green goddess dressing'],
  ['sesame', 'hummous | baba ganouj | zahtar'],
])('matches the brands and regional names of %s', expectAllToMatch);

it.each([
  ['dairy', 'coconut milk | creamy peanut butter | cream of tartar | butter beans | cake flour'],
  ['egg', 'eggplant | flax egg | rice noodles | veggies'],
  ['gluten', 'buckwheat | rice flour | corn tortillas | spaghetti squash | ginger ale'],
  ['peanuts', 'pine nuts | almonds | coconut | peas'],
  ['tree nuts', 'nutmeg | water chestnuts | butternut squash | chestnut mushrooms | peanuts'],
  ['fish', 'shellfish | crayfish | roughly chopped parsley | millet'],
  ['shellfish', 'oyster mushrooms | crab apples | scallions | salmon'],
  ['apple', 'pineapple'],
  ['strawberries', 'blueberries | straw mushrooms'],
])('does not take similarly named foods for %s', expectNoneToMatch);

it.each([
  ['lactose intolerant', 'cheddar'],
  ['Cow’s milk protein', 'yoghurt'],
  ['CMPA', 'whey'],
  ['coeliac', 'spaghetti'],
  ['cœliac disease', 'rye bread'],
  ['gluten-free', 'spaghetti'],
  ['dairyfree', 'butter'],
  ['nut allergy', 'peanuts | walnuts'],
  ['seafood', 'cod | prawns | mussels'],
  ['shell fish', 'lobster | clams'],
  ['shrimp', 'prawns'],
  ['almonds', 'marzipan'],
  ['seeds', 'tahini | pumpkin seeds'],
  ['Eggs, milk and kiwi', 'mayo | butter | kiwifruit'],
  ['egg/soy & mango', 'mayo | tofu | mangoes'],
  ['my son is severely allergic to kiwi fruit', 'kiwis'],
  ['penuts', 'peanut butter'],
  ['aubergine', 'eggplant'],
  ['tomatoes', 'passata'],
  ['JALAPEÑO', 'jalapenos'],
  ['cherries', 'cherry jam'],
  ['клубника', 'Клубника'],
  ['花生', '花生酱'],
])('understands the allergy "%s"', expectAllToMatch);

it.each([
  ['tree nuts', 'peanuts | tree tomato'],
  ['peanut butter', 'butter'],
  ['allergic to kiwi fruit', 'passion fruit | salt to taste'],
  ['', 'milk'],
  [' , ', 'milk'],
  ['(.*', 'milk'],
])('adds no unrelated food for the allergy "%s"', expectNoneToMatch);

it.each([
  ['gluten', 'gluten-free pasta | pasta (gluten-free) | soy sauce, gluten free | GF oats'],
  ['gluten', 'gluten-free, dairy-free bread'],
  ['dairy', 'vegan butter | non-dairy milk | dairy-free half and half'],
  ['egg', 'egg-free mayonnaise'],
])('accepts a food that is labelled free of %s', expectNoneToMatch);

it.each([
  ['dairy', 'coconut milk and butter | coconut, milk | peanut butter cookies | goat milk'],
  ['dairy', 'gluten-free cheese crackers | lactose-free milk | non-dairy creamer'],
  ['dairy', 'vegan sausage with cheddar | cheese-stuffed vegan burger | whole or oat milk'],
  ['dairy', 'butter or dairy-free spread | milk/oat milk | vegan whey protein'],
  ['egg', 'eggplant and egg | eggs free range | eggs, free-range | cage-free eggs'],
  ['gluten', 'gluten-free pasta with soy sauce | wheat-free rye crackers | oat flour'],
  [
    'gluten',
    'regular or gluten-free pasta | pasta, preferably gluten-free | not gluten-free bread',
  ],
  ['wheat', 'gluten-free wheat starch | flour or corn tortillas | buckwheat noodles'],
  ['tree nuts', 'almond milk | peanut-free granola | water chestnuts and chestnuts'],
  ['shellfish', 'oyster mushrooms in oyster sauce'],
])('does not let an exception hide %s', expectAllToMatch);

it.each([
  ['tree nuts', 'hazlenuts | wallnuts'],
  ['sesame', 'seasame oil'],
  ['fish', 'worchestershire sauce'],
  ['egg', '2eggs | EGGS! | e\u00adggs'],
])('matches mistyped names for %s', expectAllToMatch);

describe('vocabulary', () => {
  const entries = ALLERGENS.map(({ names, sources, foods }) => ({
    allergy: splitPhrases(names)[0] ?? '',
    phrases: [names, sources, foods].flatMap(splitPhrases),
  }));

  it.each(entries)(
    'has no phrase for $allergy that an exception shadows',
    ({ allergy, phrases }) => {
      expect(findAllergenMatches(phrases, [allergy])).toEqual(phrases);
    },
  );

  it('still matches each food when an exception is listed beside it', () => {
    const exception = fc.constantFrom(
      'coconut milk',
      'gluten-free pasta',
      'eggplant',
      'vegan butter',
    );
    const separator = fc.constantFrom(', ', ' and ', ' with ', ' or ', ' + ');
    const food = fc
      .constantFrom(...entries)
      .chain(({ allergy, phrases }) => fc.tuple(fc.constant(allergy), fc.constantFrom(...phrases)));

    fc.assert(
      fc.property(exception, separator, food, (prefix, infix, [allergy, phrase]) => {
        const lines = [`${prefix}${infix}${phrase}`, `${phrase}${infix}${prefix}`];
        expect(findAllergenMatches(lines, [allergy])).toEqual(lines);
      }),
      { seed: 1, numRuns: 3000 },
    );
  });
});

it('accepts any text as an ingredient or an allergy', () => {
  fc.assert(
    fc.property(fc.fullUnicodeString(), fc.string(), (first, second) => {
      expect(findAllergenMatches([first, second, 'egg'], [first, second, 'egg'])).toContain('egg');
    }),
    { seed: 1, numRuns: 500 },
  );
});
