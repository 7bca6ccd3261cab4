import { z } from 'zod';

export type FileNode = Record<string, unknown>;

export const fileNodeSchema = z.record(z.string(), z.unknown());

function isFileNode(value: unknown): value is FileNode {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** An `$id` counts only as the first key of its node. */
export function getNodeId(node: FileNode): unknown {
  return Object.keys(node)[0] === '$id' ? node.$id : undefined;
}

export function getParentId(node: FileNode): unknown {
  return isFileNode(node.Parent) ? node.Parent.$ref : null;
}

/** Parses `text` and replaces each `$ref` to an earlier object by that object. `Parent` stays a reference. */
export function readFileJson(text: string): FileNode {
  const nodesById = new Map<unknown, FileNode>();
  const json: unknown = JSON.parse(text, (key, value: unknown) => {
    if (key === 'Parent' || !isFileNode(value)) return value;
    if ('$ref' in value) return nodesById.get(value.$ref) ?? null;
    nodesById.set(getNodeId(value), value);
    return value;
  });
  return fileNodeSchema.parse(json);
}
