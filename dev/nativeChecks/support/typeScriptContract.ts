import { join } from 'node:path';

import * as ts from 'typescript';

import { PROJECT_ROOT } from './files';

export interface Contract {
  /** With parameter names, such as `hitTestPlane(x, y)`. */
  functions: string[];
  events: string[];
  /** The field names of each payload type, and the values of each string union. */
  namesByType: Record<string, string[]>;
}

const CONTRACT_PATH = join(PROJECT_ROOT, 'types/arTracker.ts');

/** An inline union takes the name of its field, so `classification` gives `Classification`. */
function getTypeName(node: ts.Node): string | null {
  if (ts.isTypeReferenceNode(node) && !node.typeArguments) return node.typeName.getText();
  const isLiteralUnion = ts.isUnionTypeNode(node) && node.types.every(ts.isLiteralTypeNode);
  if (!isLiteralUnion || !ts.isPropertySignature(node.parent)) return null;
  const fieldName = node.parent.name.getText();
  return fieldName[0].toUpperCase() + fieldName.slice(1);
}

function getMemberNodes(type: ts.Type): ts.Node[] {
  return type.getProperties().flatMap(({ declarations }) => declarations ?? []);
}

/** Follows type references from `roots`, so that a new payload type needs no registration. */
function collectTypes(checker: ts.TypeChecker, roots: ts.Node[]): Contract['namesByType'] {
  const namesByType: Contract['namesByType'] = {};

  function visitNode(node: ts.Node): void {
    const typeName = getTypeName(node);
    if (typeName === null) {
      node.forEachChild(visitNode);
      return;
    }
    const type = checker.getTypeAtLocation(node);
    if (type.isUnion()) {
      const literals = type.types.filter((member) => member.isStringLiteral());
      namesByType[typeName] = literals.map(({ value }) => value);
    } else {
      namesByType[typeName] = type.getProperties().map(({ name }) => name);
      getMemberNodes(type).forEach(visitNode);
    }
  }

  roots.forEach(visitNode);
  return namesByType;
}

function formatSignature(method: ts.MethodSignature): string {
  const parameterNames = method.parameters.map(({ name }) => name.getText());
  return `${method.name.getText()}(${parameterNames.join(', ')})`;
}

export function readTypeScriptContract(): Contract {
  const program = ts.createProgram([CONTRACT_PATH], { noLib: true, types: [] });
  const checker = program.getTypeChecker();
  const statements = [...(program.getSourceFile(CONTRACT_PATH)?.statements ?? [])];
  const tracker = statements
    .filter(ts.isInterfaceDeclaration)
    .find(({ name }) => name.text === 'ArTracker');
  const events = statements
    .filter(ts.isTypeAliasDeclaration)
    .find(({ name }) => name.text === 'ArTrackerEvents');
  if (!tracker || !events) {
    throw new Error(`${CONTRACT_PATH} must declare ArTracker and ArTrackerEvents`);
  }

  const methods = tracker.members.filter(ts.isMethodSignature);
  const eventsType = checker.getTypeAtLocation(events);
  return {
    functions: methods.map(formatSignature),
    events: eventsType.getProperties().map(({ name }) => name),
    namesByType: collectTypes(checker, [...methods, ...getMemberNodes(eventsType)]),
  };
}
