import type { Allergen } from '../allergen';

import { MIXED_SEAFOOD } from './sharedFoods';

const FISH_SPECIES = `
  anchovy, albacore, amberjack, barramundi, basa, bass, seabass, bonito, branzino, branzini,
  bream, seabream, brill, carp, char, cobia, cod, coley, croaker, dab, dorade, dory, drum, eel,
  flounder, fluke, grouper, gurnard, haddock, hake, halibut, hamachi, herring, hoki, ling,
  lingcod, mackerel, mahi, marlin, mullet, ono, opah, pangasius, perch, pike, pilchard, plaice,
  pollack, pollock, pomfret, pompano, porgy, roughy, sable, salmon, sardine, scrod, shad, shark,
  skate, skipjack, smelt, snapper, sockeye, sole, sprat, steelhead, sturgeon, swai, tilapia,
  trout, tuna, ahi, turbot, unagi, wahoo, walleye, whitebait, whiting, yellowfin, yellowtail,
  zander, barracuda, bluefin, burbot, capelin, chinook, cisco, coho, conger, corvina, cusk,
  dorado, escolar, garoupa, hiramasa, huss, kahawai, kampachi, kanpachi, lamprey, loup de mer,
  lotte, megrim, monk tail, pickerel, pouting, rascasse, rohu, hilsa, rouget, saithe, sanddab,
  sculpin, sea robin, snook, tautog, tench, toro, wrasse, bangus, saba, maguro, shirasu, atun,
  anchoa, sild, brisling`;

const FISH_PRODUCTS = `
  *fish*, kipper, lox, gravlax, gravadlax, bacalao, baccala, brandade, boquerones, rollmop,
  caviar, roe, bottarga, tobiko, masago, ikura, tarama*, kamaboko, imitation crab, crab stick,
  katsuobushi, dashi, hondashi, furikake, ponzu, tsuyu, mentsuyu, nam pla, nuoc mam, nuoc cham,
  patis, colatura, garum, isinglass, worcester*, caesar, puttanesca, tapenade, bagna cauda,
  anchoiade, nicoise, tonnato, kedgeree, pad thai, curry paste, gentlemans relish, harvey sauce,
  finnan, haddie, mojama, osetra, beluga, sevruga, ikan, niboshi, bombay duck, white fillet,
  skinless fillet, firm fillet, shottsuru, prahok, pla ra, budu, mam nem, perrins, green goddess,
  lutefisk, surstromming, mentaiko, chikuwa, narutomaki, eomuk, bloater, smokie`;

export const FISH: Allergen = {
  names: 'fish, finfish, seafood, sea food',
  sources: FISH_SPECIES,
  foods: `${FISH_PRODUCTS}, ${MIXED_SEAFOOD}`,
  freeFromLabels: 'fish free, anchovy free, vegan, vegetarian, plant based',
  falsePositives: `
    shell fish, shelfish, cray fish, craw fish, cuttle fish, char siu, char grilled, dab of,
    kombu dashi`,
};

const SHELLFISH_NAMES = 'shell fish, shelfish, seafood, sea food';
const SHELLFISH_FREE_LABELS = 'shellfish free, vegan, vegetarian, plant based';

export const CRUSTACEAN: Allergen = {
  names: `crustacean, crustacea, ${SHELLFISH_NAMES}`,
  sources: `
    shrimp*, prawn*, crab*, lobster*, cray fish, craw fish, crawdad, langoustine, langostino,
    scampi, krill, yabby, gamba, camaron, camarones, crevette, ebi, dungeness, barnacle`,
  foods: `
    ${MIXED_SEAFOOD}, bisque, jambalaya, etouffee, belacan, belachan, blachan, trassi, cincalok,
    chinchalok, saeujeot, newburg, nantua, terasi, bagoong, kapi, curry paste, sambal, nam prik,
    pad thai, fish sauce, nam pla, tomalley, moreton bay, hae bee, krupuk, kani`,
  freeFromLabels: SHELLFISH_FREE_LABELS,
  falsePositives: 'crab apple, lobster mushroom',
};

export const MOLLUSC: Allergen = {
  names: `mollusc, mollusk, ${SHELLFISH_NAMES}`,
  sources: `
    clam, mussel, oyster, scallop, cockle, whelk, winkle, periwinkle, conch, abalone, limpet,
    geoduck, quahog, littleneck, cherrystone, squid, calamari, calamares, octopus, octopi, pulpo,
    cuttle fish, seppia, snail, escargot, scungilli, vongole, moules, coquille, pipi, hotate,
    tako, ika, almeja, mejillon, ostra`,
  foods: `${MIXED_SEAFOOD}, clamato, takoyaki, stir fry sauce, steamers, sea urchin, uni`,
  freeFromLabels: SHELLFISH_FREE_LABELS,
  falsePositives: 'oyster mushroom, oyster cracker, oyster plant, scallop squash',
};
