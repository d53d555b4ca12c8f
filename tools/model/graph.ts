import {onnx} from 'onnx-proto';

export const {FLOAT, UINT8, INT32, INT64} = onnx.TensorProto.DataType;
const {AttributeType} = onnx.AttributeProto;

export interface GraphNode {
  opType: string;
  input: string[];
  output: string[];
  attribute: onnx.IAttributeProto[];
}

export const int = (name: string, i: number) => ({name, i, type: AttributeType.INT});
export const ints = (name: string, values: number[]) => ({
  name,
  ints: values,
  type: AttributeType.INTS,
});
export const float = (name: string, f: number) => ({name, f, type: AttributeType.FLOAT});

export const text = (name: string, value: string) => ({
  name,
  s: Buffer.from(value),
  type: AttributeType.STRING,
});

const valueInfo = (name: string, elemType: number) => ({name, type: {tensorType: {elemType}}});

/** An ONNX graph under construction. Nodes stay in the order in which they run. */
export class Graph {
  nodes: GraphNode[] = [];
  private readonly constants = new Map<string, onnx.ITensorProto>();
  private readonly inputs: onnx.IValueInfoProto[] = [];
  private readonly outputs: onnx.IValueInfoProto[] = [];
  private namesMade = 0;

  constructor(private readonly opset: number) {}

  /** The nodes and weights of a model, without its declared inputs and outputs. */
  static decode(bytes: Uint8Array): Graph {
    const model = onnx.ModelProto.decode(bytes);
    const graph = new Graph(Number(model.opsetImport[0]?.version));
    for (const {opType, input, output, attribute} of model.graph!.node as GraphNode[]) {
      if (opType === 'Constant') graph.constants.set(output[0]!, attribute[0]!.t!);
      else graph.nodes.push({opType, input, output, attribute});
    }
    return graph;
  }

  input(name: string, type: number, rank: number): string {
    const shape = {dim: Array.from({length: rank}, () => ({}))};
    this.inputs.push({name, type: {tensorType: {elemType: type, shape}}});
    return name;
  }

  output(name: string, type: number, value: string) {
    this.nodes.push({opType: 'Identity', input: [value], output: [name], attribute: []});
    this.outputs.push(valueInfo(name, type));
  }

  /** Appends a node and returns the name of its result. */
  op(opType: string, input: string[], ...attribute: onnx.IAttributeProto[]): string {
    const name = this.newName();
    this.nodes.push({opType, input, output: [name], attribute});
    return name;
  }

  floats(values: ArrayLike<number>, dims = [values.length]): string {
    const rawData = new Uint8Array(Float32Array.from(values).buffer);
    return this.constant({dataType: FLOAT, dims, rawData});
  }

  scalar = (value: number) => this.floats([value], []);

  longs = (...int64Data: number[]) =>
    this.constant({dataType: INT64, dims: [int64Data.length], int64Data});

  isConstant = (name: string) => this.constants.has(name);

  dimsOf = (name: string) => this.constants.get(name)!.dims!.map(Number);

  /** A copy of a float constant's values. */
  valuesOf(name: string): Float32Array {
    const {rawData, floatData} = this.constants.get(name)!;
    return rawData?.length
      ? new Float32Array(Uint8Array.from(rawData).buffer)
      : Float32Array.from(floatData!);
  }

  readersOf = (name: string) => this.nodes.filter(node => node.input.includes(name));

  /** The model file, without the nodes and weights that no output depends on. */
  encode(): Uint8Array {
    const needed = new Set(this.outputs.map(output => output.name));
    const node: GraphNode[] = [];
    for (const candidate of [...this.nodes].reverse()) {
      if (!candidate.output.some(name => needed.has(name))) continue;
      node.unshift(candidate);
      candidate.input.forEach(name => needed.add(name));
    }
    const initializer = [...this.constants]
      .filter(([name]) => needed.has(name))
      .map(([name, tensor]) => ({...tensor, name}));
    return onnx.ModelProto.encode({
      irVersion: 8,
      opsetImport: [{domain: '', version: this.opset}],
      graph: {name: 'cards', node, initializer, input: this.inputs, output: this.outputs},
    }).finish();
  }

  private constant(tensor: onnx.ITensorProto): string {
    const name = this.newName();
    this.constants.set(name, tensor);
    return name;
  }

  private newName = () => `made_${this.namesMade++}`;
}
