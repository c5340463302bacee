/** Runs the app's own import and analysis under Node, in a temporary library. */
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import { createChart } from '../../src/practice/chords/chart';
import { createMusicXml } from '../../src/practice/export/musicXml';
import { createLibraryStore } from '../../src/practice/library/libraryStore';
import { ANALYSIS_STAGES } from '../../src/practice/library/track';
import { exportStems } from './exportStems';
import { createNodeServices } from './nodeServices';

const USAGE = 'usage: npm run analyze:audio -- FILE --output-directory DIRECTORY';

function parseCommandLine(): { inputPath: string; outputDirectory: string } {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'output-directory': { type: 'string' } },
  });
  const [inputPath] = positionals;
  const outputDirectory = values['output-directory'];
  if (!inputPath || !outputDirectory || positionals.length > 1) throw new Error(USAGE);

  // npm runs scripts in the repository root, and records the caller's directory in INIT_CWD.
  const workingDirectory = process.env.INIT_CWD ?? '.';
  return {
    inputPath: resolve(workingDirectory, inputPath),
    outputDirectory: resolve(workingDirectory, outputDirectory),
  };
}

async function analyzeAudio(libraryDirectory: string): Promise<void> {
  const { inputPath, outputDirectory } = parseCommandLine();
  const library = createLibraryStore(createNodeServices(libraryDirectory));
  const file = { name: basename(inputPath), uri: pathToFileURL(inputPath).href };
  const { id } = await library.getState().importTrack(file);
  await library.getState().analyzeTrack(id);

  const track = library.getState().tracks[0]!;
  const failedStage = ANALYSIS_STAGES.find((stage) => track.stages[stage] !== 'done');
  if (failedStage) throw new Error(`stage=${failedStage} ended as ${track.stages[failedStage]}`);

  const { durationSec, bpm, beatsPerBar, key, beats, downbeats, chords } = track;
  const analysis = { durationSec, bpm, beatsPerBar, key, beats, downbeats, chords };
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(join(outputDirectory, 'analysis.json'), `${JSON.stringify(analysis, null, 2)}\n`);
  const musicXml = createMusicXml({
    title: track.title,
    chart: createChart(track),
    instrument: 'guitar',
    instrumentName: 'Guitar',
  });
  writeFileSync(join(outputDirectory, 'chart.musicxml'), musicXml);
  await exportStems(libraryDirectory, id, outputDirectory);
}

const libraryDirectory = mkdtempSync(join(tmpdir(), 'harbour-jam-'));
process.on('exit', () => rmSync(libraryDirectory, { recursive: true }));
process.on('SIGINT', () => process.exit(130));

analyzeAudio(libraryDirectory).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
