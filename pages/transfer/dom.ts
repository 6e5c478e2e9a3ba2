export function queryElement<Result extends Element = HTMLElement>(
  selector: string,
  root: ParentNode = document,
): Result {
  const element = root.querySelector<Result>(selector);
  if (!element) throw new Error(`No element matches selector ${selector}`);
  return element;
}
