import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { readNativeSources, type SourceFile } from './support/files';

registerDynamicLanguage({ swift });

/** The parser recovers from a missing token by inserting a zero-width node, not an ERROR node. */
function findInvalidNodes(parent: SgNode): SgNode[] {
  return parent.children().flatMap((node) => {
    const isInvalid = node.kind() === 'ERROR' || node.text() === '';
    return isInvalid ? [node] : findInvalidNodes(node);
  });
}

export function findSwiftSyntaxErrors({ path, text }: SourceFile): string[] {
  const root = parse('swift', text).root();
  const invalidNodes = root.kind() === 'ERROR' ? [root] : findInvalidNodes(root);
  return invalidNodes.map((node) => {
    const description = node.kind() === 'ERROR' ? 'syntax error' : `missing "${node.kind()}"`;
    return `${path}:${node.range().start.line + 1}: ${description}`;
  });
}

export function checkSwiftSyntax(): string[] {
  return readNativeSources('ios').flatMap(findSwiftSyntaxErrors);
}
