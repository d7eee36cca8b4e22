import auroraBowl from '@assets/items/aurora-bowl.webp';
import brushPot from '@assets/items/brush-pot.webp';
import budVase from '@assets/items/bud-vase.webp';
import butterDish from '@assets/items/butter-dish.webp';
import cactusPot from '@assets/items/cactus-pot.webp';
import cakeStand from '@assets/items/cake-stand.webp';
import calicoCat from '@assets/items/calico-cat.webp';
import canalHouse from '@assets/items/canal-house.webp';
import chamberstick from '@assets/items/chamberstick.webp';
import ciderFlagon from '@assets/items/cider-flagon.webp';
import coffeeDripper from '@assets/items/coffee-dripper.webp';
import craneVase from '@assets/items/crane-vase.webp';
import creamJug from '@assets/items/cream-jug.webp';
import daybreakTeapot from '@assets/items/daybreak-teapot.webp';
import eggCup from '@assets/items/egg-cup.webp';
import emberTagine from '@assets/items/ember-tagine.webp';
import espressoCup from '@assets/items/espresso-cup.webp';
import fireflyLantern from '@assets/items/firefly-lantern.webp';
import folkHorse from '@assets/items/folk-horse.webp';
import frostGoblet from '@assets/items/frost-goblet.webp';
import gardenSnail from '@assets/items/garden-snail.webp';
import gingerJar from '@assets/items/ginger-jar.webp';
import gourdFlask from '@assets/items/gourd-flask.webp';
import hangingPlanter from '@assets/items/hanging-planter.webp';
import harbourWhale from '@assets/items/harbour-whale.webp';
import honeyPot from '@assets/items/honey-pot.webp';
import inkwell from '@assets/items/inkwell.webp';
import koiCharger from '@assets/items/koi-charger.webp';
import lemonPitcher from '@assets/items/lemon-pitcher.webp';
import mapleFox from '@assets/items/maple-fox.webp';
import meadowPig from '@assets/items/meadow-pig.webp';
import moonHare from '@assets/items/moon-hare.webp';
import nightOwl from '@assets/items/night-owl.webp';
import oatmealCup from '@assets/items/oatmeal-cup.webp';
import oilCruet from '@assets/items/oil-cruet.webp';
import oliveAmphora from '@assets/items/olive-amphora.webp';
import paradeElephant from '@assets/items/parade-elephant.webp';
import peacockEwer from '@assets/items/peacock-ewer.webp';
import pearWeight from '@assets/items/pear-weight.webp';
import pebbleWren from '@assets/items/pebble-wren.webp';
import piercedLantern from '@assets/items/pierced-lantern.webp';
import pumpkinTeapot from '@assets/items/pumpkin-teapot.webp';
import rainChime from '@assets/items/rain-chime.webp';
import riceBowl from '@assets/items/rice-bowl.webp';
import ringVase from '@assets/items/ring-vase.webp';
import saltPig from '@assets/items/salt-pig.webp';
import sauceBoat from '@assets/items/sauce-boat.webp';
import scallopDish from '@assets/items/scallop-dish.webp';
import sidePlates from '@assets/items/side-plates.webp';
import soupSpoon from '@assets/items/soup-spoon.webp';
import spiceMortar from '@assets/items/spice-mortar.webp';
import stewPot from '@assets/items/stew-pot.webp';
import studioMug from '@assets/items/studio-mug.webp';
import sugarBowl from '@assets/items/sugar-bowl.webp';
import tableBell from '@assets/items/table-bell.webp';
import teaCaddy from '@assets/items/tea-caddy.webp';
import toadstool from '@assets/items/toadstool.webp';
import tulipTile from '@assets/items/tulip-tile.webp';
import voyageUrn from '@assets/items/voyage-urn.webp';
import waveBottle from '@assets/items/wave-bottle.webp';

/** Bundled images by `ItemDef.art`. Metro bundles an asset only if its path is a literal. */
export const ART_SOURCES: Record<string, number> = {
  'aurora-bowl': auroraBowl,
  'brush-pot': brushPot,
  'bud-vase': budVase,
  'butter-dish': butterDish,
  'cactus-pot': cactusPot,
  'cake-stand': cakeStand,
  'calico-cat': calicoCat,
  'canal-house': canalHouse,
  chamberstick,
  'cider-flagon': ciderFlagon,
  'coffee-dripper': coffeeDripper,
  'crane-vase': craneVase,
  'cream-jug': creamJug,
  'daybreak-teapot': daybreakTeapot,
  'egg-cup': eggCup,
  'ember-tagine': emberTagine,
  'espresso-cup': espressoCup,
  'firefly-lantern': fireflyLantern,
  'folk-horse': folkHorse,
  'frost-goblet': frostGoblet,
  'garden-snail': gardenSnail,
  'ginger-jar': gingerJar,
  'gourd-flask': gourdFlask,
  'hanging-planter': hangingPlanter,
  'harbour-whale': harbourWhale,
  'honey-pot': honeyPot,
  inkwell,
  'koi-charger': koiCharger,
  'lemon-pitcher': lemonPitcher,
  'maple-fox': mapleFox,
  'meadow-pig': meadowPig,
  'moon-hare': moonHare,
  'night-owl': nightOwl,
  'oatmeal-cup': oatmealCup,
  'oil-cruet': oilCruet,
  'olive-amphora': oliveAmphora,
  'parade-elephant': paradeElephant,
  'peacock-ewer': peacockEwer,
  'pear-weight': pearWeight,
  'pebble-wren': pebbleWren,
  'pierced-lantern': piercedLantern,
  'pumpkin-teapot': pumpkinTeapot,
  'rain-chime': rainChime,
  'rice-bowl': riceBowl,
  'ring-vase': ringVase,
  'salt-pig': saltPig,
  'sauce-boat': sauceBoat,
  'scallop-dish': scallopDish,
  'side-plates': sidePlates,
  'soup-spoon': soupSpoon,
  'spice-mortar': spiceMortar,
  'stew-pot': stewPot,
  'studio-mug': studioMug,
  'sugar-bowl': sugarBowl,
  'table-bell': tableBell,
  'tea-caddy': teaCaddy,
  toadstool,
  'tulip-tile': tulipTile,
  'voyage-urn': voyageUrn,
  'wave-bottle': waveBottle,
};
