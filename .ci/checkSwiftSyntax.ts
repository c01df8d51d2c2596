/** Parses the Swift sources. This finds syntax errors only: type checking needs Xcode. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';
import Parser from 'web-tree-sitter';
import { PROJECT_DIRECTORY } from './expoCli';

const SOURCE_DIRECTORIES = [
  'modules',
  'targets',
  // Modified by patch-package.
  'node_modules/expo-text-extractor/ios',
];

function listSwiftFiles(directory: string): string[] {
  return readdirSync(path.join(PROJECT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.swift'))
    .map((filePath) => path.join(directory, filePath));
}

function listErrorLineNumbers(node: Parser.SyntaxNode): number[] {
  if (!node.hasError) {
    return [];
  }
  const lineNumbers = node.children.flatMap(listErrorLineNumbers);
  return lineNumbers.length > 0 ? lineNumbers : [node.startPosition.row + 1];
}

describe('Swift syntax', () => {
  let parser: Parser;

  before(async () => {
    await Parser.init();
    const grammarPath = require.resolve('tree-sitter-wasms/out/tree-sitter-swift.wasm');
    parser = new Parser();
    parser.setLanguage(await Parser.Language.load(grammarPath));
  });

  it('reports the line of an unclosed parenthesis', () => {
    const tree = parser.parse('import Foundation\nprint(Date()');

    assert.deepEqual(listErrorLineNumbers(tree.rootNode), [2]);
  });

  for (const filePath of SOURCE_DIRECTORIES.flatMap(listSwiftFiles)) {
    it(`finds no error in ${filePath}`, () => {
      const tree = parser.parse(readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8'));

      assert.deepEqual(listErrorLineNumbers(tree.rootNode), []);
    });
  }
});
