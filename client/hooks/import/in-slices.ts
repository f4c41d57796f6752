import type { Work } from '@roundbrush/core/contacts/work';
import type { Edit, Save } from '../use-save';

export type OnProgress = (fraction: number) => void;

const SLICE_MS = 24;
const EDITS_PER_SAVE = 500;

const letScreenDraw = () => new Promise((resolve) => setTimeout(resolve));

/** Runs a long job a little at a time, so that the screen keeps answering. */
export async function runInSlices<Result>(
  work: Work<Result>,
  onProgress?: OnProgress,
) {
  let sliceStart = performance.now();
  for (let step = work.next(); ; step = work.next()) {
    if (step.done) return step.value;
    if (performance.now() - sliceStart > SLICE_MS) {
      onProgress?.(step.value);
      await letScreenDraw();
      sliceStart = performance.now();
    }
  }
}

/** Saves an edit for each item. If a slice fails, the earlier ones stay saved. */
export async function saveInSlices<Item>(
  save: Save,
  items: readonly Item[],
  editOf: (item: Item) => Edit,
  onProgress: OnProgress,
) {
  for (let at = 0; at < items.length; at += EDITS_PER_SAVE) {
    onProgress(at / items.length);
    await save(items.slice(at, at + EDITS_PER_SAVE).map(editOf));
  }
}
