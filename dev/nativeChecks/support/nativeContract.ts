import { findCaptures } from './patterns';
import type { Contract } from './typeScriptContract';

// Swift and Kotlin share the Expo Modules syntax, so the same patterns read both.

const COMMENT = /\/\*.*?\*\/|\/\/[^\n]*/gs;
const STRING_LITERAL = /"([^"]*)"/g;
const PARAMETER_NAME = /(\w+): /g;

/** Captures the name, and the rest of the line up to the return type or the lambda's arrow. */
const ASYNC_FUNCTION = /AsyncFunction(?:<.*>)?\("(\w+)"\) \{(.*?)(?:->|$)/gm;

/** Captures the type's name, and the text up to the next top-level declaration. */
const ENCODER = /(?:^|\n)(?:func|fun) encode(\w+)(.*?)(?=\n\w|$)/gs;

export interface NativeContract extends Contract {
  moduleNames: string[];
  sentEvents: string[];
}

function parseFunctions(code: string): string[] {
  return [...code.matchAll(ASYNC_FUNCTION)].map(([, name, parameters]) => {
    // Expo supplies `promise`; JavaScript does not pass it.
    const names = findCaptures(parameters, PARAMETER_NAME).filter((value) => value !== 'promise');
    return `${name}(${names.join(', ')})`;
  });
}

/** The string literals in a function `encodeX` are the field names or values of the type `X`. */
function parseEncoders(code: string): Contract['namesByType'] {
  return Object.fromEntries(
    [...code.matchAll(ENCODER)].map(([, name, body]) => [name, findCaptures(body, STRING_LITERAL)]),
  );
}

export function parseNativeContract(source: string): NativeContract {
  const code = source.replace(COMMENT, '');
  const eventLists = findCaptures(code, /\bEvents\(([^)]*)\)/g);
  return {
    moduleNames: findCaptures(code, /\bName\("(\w+)"\)/g),
    functions: parseFunctions(code),
    events: eventLists.flatMap((list) => findCaptures(list, STRING_LITERAL)),
    sentEvents: findCaptures(code, /\bsendEvent\("(\w+)"/g),
    namesByType: parseEncoders(code),
  };
}
