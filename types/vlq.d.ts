// vlq ships these types, but its package.json `exports` does not expose them.
declare module 'vlq' {
  export function encode(values: number[]): string;
  export function decode(text: string): number[];
}
