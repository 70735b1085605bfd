import { transformSync, traverse } from '@babel/core';
import ts from 'typescript';

export function descendantsOf(node: ts.Node): ts.Node[] {
  const found: ts.Node[] = [];
  node.forEachChild(function visit(child) {
    if (!ts.isTypeNode(child)) {
      found.push(child);
      child.forEachChild(visit);
    }
  });
  return found;
}

/** Where the body starts of each function that the Babel plugin makes a worklet. */
function workletBodyStarts(source: ts.SourceFile): Set<number | undefined> {
  const starts = new Set<number | undefined>();
  const ast = transformSync(source.text, {
    filename: source.fileName,
    configFile: false,
    parserOpts: {
      plugins: source.fileName.endsWith('x')
        ? ['typescript', 'jsx']
        : ['typescript'],
    },
    plugins: ['react-native-worklets/plugin'],
    ast: true,
    code: false,
  })?.ast;
  if (!ast) {
    throw new Error(`Babel skipped ${source.fileName}.`);
  }

  // The plugin writes `const name = function; name.__workletHash = …` inside a factory.
  traverse(ast, {
    noScope: true,
    Identifier(mark) {
      if (mark.node.name !== '__workletHash') {
        return;
      }
      mark.getFunctionParent()?.traverse({
        noScope: true,
        Function(worklet) {
          starts.add(worklet.node.body.loc?.start.index);
          worklet.skip();
        },
      });
    },
  });
  return starts;
}

function bodyStartOf(node: ts.Node): number {
  let body = ts.isFunctionLike(node) && 'body' in node ? node.body : undefined;
  while (body && ts.isParenthesizedExpression(body)) {
    body = body.expression;
  }
  return body?.getStart() ?? -1;
}

/** Those marked `'worklet'`, and the animation and gesture callbacks that need no mark. */
export function findWorklets(source: ts.SourceFile): ts.Node[] {
  const starts = workletBodyStarts(source);
  return descendantsOf(source).filter(node => starts.has(bodyStartOf(node)));
}
