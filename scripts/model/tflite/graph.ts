import type { OperatorName, TENSOR_TYPES } from "./schema";

/** A stored integer q stands for scale × (q − zeroPoint). */
export interface Quantization {
  /** One scale, or one per index of `axis`. */
  scales: number[];
  zeroPoint: number;
  axis?: number;
}

/** A node of a graph: its input, a constant or the output of an operator. */
export interface GraphTensor {
  name: string;
  type: keyof typeof TENSOR_TYPES;
  shape: number[];
  quantization?: Quantization;
  /** The values of a constant. */
  data?: Float32Array | Int32Array | Int8Array;
  /** The operator that computes this tensor. */
  operator?: GraphOperator;
}

export interface GraphOperator {
  name: OperatorName;
  inputs: GraphTensor[];
  options?: Record<string, number>;
}

export function createInt32Constant(
  name: string,
  values: number[],
): GraphTensor {
  return {
    name,
    type: "int32",
    shape: [values.length],
    data: Int32Array.from(values),
  };
}

export function createFloat32Constant(
  name: string,
  shape: number[],
  values: number[],
): GraphTensor {
  return { name, type: "float32", shape, data: Float32Array.from(values) };
}

/** Lists `outputs` and their dependencies, each tensor after its inputs. */
export function sortTensors(outputs: GraphTensor[]): GraphTensor[] {
  const sortedTensors = new Set<GraphTensor>();
  function visitTensor(tensor: GraphTensor): void {
    if (!sortedTensors.has(tensor)) {
      tensor.operator?.inputs.forEach(visitTensor);
      sortedTensors.add(tensor);
    }
  }
  outputs.forEach(visitTensor);
  return [...sortedTensors];
}
