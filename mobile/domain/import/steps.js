// Long work is a generator that yields the fraction done and returns its result.

const TIME_SLICE_MS = 40;

export function runSteps(steps) {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** runSteps that lets the screen update between time slices. Rejects once `signal` is aborted. */
export async function runStepsInSlices(steps, { onProgress, signal }) {
  let sliceStartMs = Date.now();
  let step = steps.next();
  while (!step.done) {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress(step.value);
      await new Promise((resolve) => setTimeout(resolve, 0));
      if (signal?.aborted) throw new Error('signal was aborted');
      sliceStartMs = Date.now();
    }
    step = steps.next();
  }
  return step.value;
}
