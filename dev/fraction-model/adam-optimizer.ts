const MEAN_DECAY = 0.9;
const VARIANCE_DECAY = 0.999;
const EPSILON = 1e-6;
const WEIGHT_DECAY = 0.4;

/** Creates an AdamW step for `parameters`. Each call changes them in place. */
export function createAdamOptimizer(parameters: Float32Array): (gradients: Float32Array, learningRate: number) => void {
  const means = new Float64Array(parameters.length);
  const variances = new Float64Array(parameters.length);
  let stepCount = 0;

  return (gradients, learningRate) => {
    stepCount++;
    const biasCorrection = Math.sqrt(1 - VARIANCE_DECAY ** stepCount) / (1 - MEAN_DECAY ** stepCount);
    for (let index = 0; index < parameters.length; index++) {
      const gradient = gradients[index] ?? 0;
      const mean = MEAN_DECAY * (means[index] ?? 0) + (1 - MEAN_DECAY) * gradient;
      const variance = VARIANCE_DECAY * (variances[index] ?? 0) + (1 - VARIANCE_DECAY) * gradient * gradient;
      const parameter = parameters[index] ?? 0;
      const direction = (biasCorrection * mean) / (Math.sqrt(variance) + EPSILON) + WEIGHT_DECAY * parameter;
      parameters[index] = parameter - learningRate * direction;
      means[index] = mean;
      variances[index] = variance;
    }
  };
}
