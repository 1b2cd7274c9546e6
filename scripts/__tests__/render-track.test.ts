import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

let outputDirectory: string;

beforeEach(() => {
  outputDirectory = mkdtempSync(join(tmpdir(), 'render-track-'));
});

afterEach(() => rmSync(outputDirectory, { recursive: true }));

function renderCombination(strikeCodes: string[]) {
  const workoutPath = join(outputDirectory, 'workout.json');
  const workout = { discipline: 'boxing', pace: 'slow', tempo: 1, workSec: 30, restSec: 15 };
  writeFileSync(workoutPath, JSON.stringify({ ...workout, combinationsByRound: [[strikeCodes]] }));
  return spawnSync('npm', ['run', 'track:render', '--', workoutPath, outputDirectory], {
    encoding: 'utf8',
  });
}

it('writes the timeline of a JSON workout', () => {
  renderCombination(['jab', 'cross']);

  const timelineJson = readFileSync(join(outputDirectory, 'timeline.json'), 'utf8');
  expect(JSON.parse(timelineJson)).toMatchObject({ durationMs: 40_000 });
});

it('rejects a combination of nine strikes', () => {
  const { status, stderr } = renderCombination(Array<string>(9).fill('jab'));

  expect(status).toBe(1);
  expect(stderr).toContain('combinationsByRound.0.0: Array must contain at most 8');
});
