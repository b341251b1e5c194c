import { BLANK_CLASS } from '@functions/scan/recognition/alphabet';

/**
 * Returns, for each frame and state, the total probability of the alignments that arrive there, without the
 * probability of that frame itself. Lines are short enough for doubles to hold the products.
 */
function sumArrivingPaths(probabilitiesByFrame: Float32Array[], states: number[]): number[][] {
  let previous: number[] = [1];
  return probabilitiesByFrame.map((probabilities) => {
    const arriving = states.map((classIndex, state) => {
      const canSkipBlank = classIndex !== states[state - 2];
      return (previous[state] ?? 0) + (previous[state - 1] ?? 0) + (canSkipBlank ? (previous[state - 2] ?? 0) : 0);
    });
    previous = states.map((classIndex, state) => (arriving[state] ?? 0) * (probabilities[classIndex] ?? 0));
    return arriving;
  });
}

/**
 * Returns the gradient of the connectionist temporal classification loss with respect to each frame's logits, by the
 * forward-backward algorithm. It is zero when `labels` do not fit into the frames.
 */
export function computeCtcGradients(probabilitiesByFrame: Float32Array[], labels: number[]): Float32Array[] {
  const states = [BLANK_CLASS, ...labels.flatMap((label) => [label, BLANK_CLASS])];
  const forward = sumArrivingPaths(probabilitiesByFrame, states);
  const backward = sumArrivingPaths([...probabilitiesByFrame].reverse(), [...states].reverse())
    .reverse()
    .map((row) => row.reverse());

  return probabilitiesByFrame.map((probabilities, frameIndex) => {
    const occupancies = states.map(
      (classIndex, state) =>
        (forward[frameIndex]?.[state] ?? 0) * (probabilities[classIndex] ?? 0) * (backward[frameIndex]?.[state] ?? 0),
    );
    const likelihood = occupancies.reduce((sum, occupancy) => sum + occupancy);
    if (likelihood === 0) return new Float32Array(probabilities.length);

    const gradient = probabilities.slice();
    states.forEach((classIndex, state) => {
      gradient[classIndex] = (gradient[classIndex] ?? 0) - (occupancies[state] ?? 0) / likelihood;
    });
    return gradient;
  });
}
