/**
 * A browser and Jest run worklets on the thread that made them, where anything
 * goes. These rules find what fails only on a phone's UI thread.
 */
import path from 'node:path';

import ts from 'typescript';

import { descendantsOf, findWorklets } from './findWorklets';
import { ROOT } from './tools';

type Project = { checker: ts.TypeChecker; worklets: Set<ts.Node> };
type Fault = [at: ts.Node, problem: string];

const BUILT_IN =
  /\/node_modules\/(typescript\/lib\/|react-native\/src\/types\/globals)/;
const UI_LIBRARY =
  /\/node_modules\/react-native-(reanimated|worklets|gesture-handler)\//;

const isFrom = (origin: RegExp, node: ts.Node | undefined) =>
  origin.test(node?.getSourceFile().fileName ?? '');

const isInside = (node: ts.Node, outer: ts.Node) =>
  ts.findAncestor(node, ancestor => ancestor === outer) !== undefined;

function declarationOf(node: ts.Node, { checker }: Project) {
  const symbol = ts.isShorthandPropertyAssignment(node.parent)
    ? checker.getShorthandAssignmentValueSymbol(node.parent)
    : checker.getSymbolAtLocation(node);
  return symbol && symbol.flags & ts.SymbolFlags.Alias
    ? checker.getAliasedSymbol(symbol).valueDeclaration
    : symbol?.valueDeclaration;
}

/** The function that an expression stands for, or else the type that hides it. */
function definitionOf(node: ts.Node, project: Project): ts.Node | undefined {
  const declaration = declarationOf(node, project);
  const value =
    (declaration &&
      ts.isVariableDeclaration(declaration) &&
      declaration.initializer) ||
    node;
  const type = project.checker.getTypeAtLocation(value).getNonNullableType();
  return [...type.getCallSignatures(), ...type.getConstructSignatures()].at(0)
    ?.declaration;
}

/** A gesture can ask for its callbacks to stay on the JavaScript thread. */
function staysOffUiThread({ parent }: ts.Node): boolean {
  const gesture = ts.isCallExpression(parent)
    ? ts.findAncestor(
        parent,
        link =>
          ts.isCallExpression(link) &&
          !ts.isPropertyAccessExpression(link.parent),
      )
    : [parent, parent.parent].find(
        node => node && ts.isObjectLiteralExpression(node),
      );
  return /\brunOnJS(: true|\(true\))/.test(gesture?.getText() ?? '');
}

function callFaults(worklet: ts.Node, project: Project): Fault[] {
  function runsOnUiThread(callee: ts.Node) {
    const declaration = declarationOf(callee, project);
    if (
      declaration &&
      ts.isParameter(declaration) &&
      isInside(declaration, worklet)
    ) {
      return true;
    }
    const definition = definitionOf(callee, project);
    return (
      isFrom(BUILT_IN, definition) ||
      isFrom(UI_LIBRARY, definition) ||
      ts.findAncestor(definition, node => project.worklets.has(node)) !==
        undefined
    );
  }

  /** A function handed to `scheduleOnRN` and its like is not called here. Any other is. */
  const calleesOf = (call: ts.CallExpression | ts.NewExpression) =>
    isFrom(UI_LIBRARY, definitionOf(call.expression, project))
      ? []
      : [
          call.expression,
          ...(call.arguments ?? []).filter(argument =>
            definitionOf(argument, project),
          ),
        ];

  return descendantsOf(worklet)
    .filter(ts.isCallOrNewExpression)
    .flatMap(calleesOf)
    .filter(callee => !runsOnUiThread(callee))
    .map(callee => [
      callee,
      'is called by a worklet, but is not known to be one',
    ]);
}

/** The plugin unpacks what a worklet captures in its body, after the defaults are read. */
function defaultValueFaults(worklet: ts.Node, project: Project): Fault[] {
  return (ts.isFunctionLike(worklet) ? worklet.parameters : [])
    .flatMap(descendantsOf)
    .filter(node => ts.isIdentifier(node) && !isPropertyName(node))
    .filter(name => {
      const declaration = declarationOf(name, project);
      return (
        declaration &&
        !isInside(declaration, worklet) &&
        !isFrom(BUILT_IN, declaration)
      );
    })
    .map(name => [name, "is out of reach of a worklet's default value"]);
}

function isPropertyName(name: ts.Node): boolean {
  const { parent } = name;
  return (
    (ts.isPropertyAccessExpression(parent) && parent.name === name) ||
    (ts.isBindingElement(parent) && parent.propertyName === name)
  );
}

/** A worklet copies what it captures where it is written, and is itself not hoisted. */
function isReadEarly(name: ts.Identifier, project: Project): boolean {
  const declaration = declarationOf(name, project);
  if (
    declaration?.getSourceFile() !== name.getSourceFile() ||
    declaration === name.parent ||
    ts.isExportSpecifier(name.parent)
  ) {
    return false;
  }
  const isWorklet = project.worklets.has(declaration);
  const comesLater = isWorklet
    ? declaration.pos >= name.end
    : (ts.isVariableDeclaration(declaration) ||
        ts.isBindingElement(declaration)) &&
      declaration.end >= name.end;
  if (!comesLater) {
    return false;
  }

  let captured = false;
  for (
    let node = name.parent;
    !isInside(declaration, node);
    node = node.parent
  ) {
    const { parent } = node;
    const runsAtOnce =
      ts.isCallExpression(parent) && parent.expression.getText() === 'useMemo';
    if (
      ts.findAncestor(
        node,
        outer => project.worklets.has(outer) && !isInside(declaration, outer),
      )
    ) {
      captured = true;
    } else if (ts.isFunctionLike(node) && !runsAtOnce) {
      return false;
    }
  }
  return captured || isWorklet;
}

function orderFaults(source: ts.SourceFile, project: Project): Fault[] {
  return descendantsOf(source)
    .filter(ts.isIdentifier)
    .filter(name => !isPropertyName(name) && isReadEarly(name, project))
    .map(name => [
      name,
      'is read before it is defined: worklets are not hoisted',
    ]);
}

function describe([node, problem]: Fault): string {
  const source = node.getSourceFile();
  const { line } = source.getLineAndCharacterOfPosition(node.getStart());
  return `${path.relative(ROOT, source.fileName)}:${line + 1}: ${node.getText()} ${problem}`;
}

/** Checks the files and folders named, relative to the repository. */
export function checkWorklets(include: string[]) {
  const { fileNames, options } = ts.parseJsonConfigFileContent(
    { extends: './tsconfig.phone.json', include },
    ts.sys,
    ROOT,
  );
  const program = ts.createProgram(fileNames, options);
  const checker = program.getTypeChecker();
  const worklets = fileNames
    .flatMap(file => program.getSourceFile(file) ?? [])
    .flatMap(findWorklets);
  const project = { checker, worklets: new Set(worklets) };
  const sources = new Set(worklets.map(worklet => worklet.getSourceFile()));
  const onUiThread = worklets.filter(worklet => !staysOffUiThread(worklet));

  const faults = [
    ...onUiThread.flatMap(worklet => callFaults(worklet, project)),
    ...onUiThread.flatMap(worklet => defaultValueFaults(worklet, project)),
    ...[...sources].flatMap(source => orderFaults(source, project)),
  ];
  return { count: worklets.length, faults: [...new Set(faults.map(describe))] };
}
