/** Returns the nodes of an iOS or Android widget's view tree, depth first. */
export function listNodes(node) {
  if (!node?.type) return [];
  return [node, ...[node.children ?? node.props.children].flat().flatMap(listNodes)];
}

export function listTexts(tree) {
  return listNodes(tree).flatMap((node) => node.props.text || []);
}

export function findText(tree, text: string) {
  return listNodes(tree).find((node) => node.props.text === text);
}
