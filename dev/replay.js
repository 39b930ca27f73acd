// Puts a recorded track through the product's route filter: npm run replay -- FILE
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { routeDistance } from '@maplehound/rules/route';
import { filterFixes, isSignalWeak, startFilter } from '@maplehound/rules/routeFilter';

const FORMAT = '{ "fixes": [{ "t": seconds, "lat", "lng", "accuracy": metres }] }';

async function readFixes(file) {
  if (!file) throw new Error('Name a file: npm run replay -- FILE');
  const bytes = await readFile(path.resolve(process.env.INIT_CWD ?? '.', file));
  const fixes = JSON.parse(new TextDecoder().decode(bytes))?.fixes;
  if (!Array.isArray(fixes)) throw new Error('The file has no list of fixes.');
  return fixes
    .map((fix, index) => {
      const missing = ['t', 'lat', 'lng', 'accuracy'].find((key) => !Number.isFinite(fix?.[key]));
      if (missing) throw new Error(`Fix ${index + 1} needs a number for "${missing}".`);
      return { at: Math.round(fix.t * 1000), lat: fix.lat, lng: fix.lng, accuracy: fix.accuracy };
    })
    .sort((a, b) => a.at - b.at);
}

/** `weakSignal` says whether the walker would have seen the weak-location notice as a fix came in. */
function replay(fixes) {
  let state = startFilter(fixes[0]?.at);
  let weakSignal = false;
  const points = [];
  for (const fix of fixes) {
    const step = filterFixes(state, [fix]);
    state = step.state;
    points.push(...step.points);
    weakSignal ||= isSignalWeak(state, fix.at);
  }
  return { distanceM: Math.round(routeDistance(points)), points: points.length, weakSignal };
}

try {
  console.log(JSON.stringify(replay(await readFixes(process.argv[2]))));
} catch (error) {
  console.error(`${error.message}\nA track is JSON: ${FORMAT}`);
  process.exitCode = 1;
}
