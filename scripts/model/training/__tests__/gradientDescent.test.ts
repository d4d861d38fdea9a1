import { randomLcg } from "d3-random";

import { fitWeights } from "../gradientDescent";
import { createExamples } from "./exampleFixtures";

it.each([10, 1000])(
  "a least-squares fit converges on a feature of %d",
  (value) => {
    const examples = createExamples("food", 200, {
      features: Float32Array.of(value),
    });
    const [[generalWeight], [foodWeight]] = fitWeights(
      examples.map((example) => ({ ...example, weight: 1 })),
      (logits) => logits.map((logit) => logit / 8),
      randomLcg(1),
    );
    expect([generalWeight * value, foodWeight * value]).toEqual([
      0,
      expect.closeTo(8),
    ]);
  },
);
