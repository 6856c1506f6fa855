// Prints, for each file named, its syntax faults and its code without comments.
const { readFileSync } = require('node:fs');
const { Language, Parser } = require('web-tree-sitter');

const GRAMMARS = { kt: 'kotlin', java: 'java', swift: 'swift' };

function* walk(node) {
  yield node;
  for (const child of node.children) {
    yield* walk(child);
  }
}

async function parse(file) {
  const grammar = GRAMMARS[file.split('.').pop()];
  const parser = new Parser();
  parser.setLanguage(
    await Language.load(
      require.resolve(`tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`),
    ),
  );
  const source = readFileSync(file, 'utf8');
  const { rootNode } = parser.parse(source);
  const nodes = [...walk(rootNode)];
  const culprits = nodes.filter(
    node => node.hasError && !node.children.some(child => child.hasError),
  );
  return {
    faults: culprits.map(node => `line ${node.startPosition.row + 1}`),
    code: nodes
      .filter(node => node.type.includes('comment'))
      .reduceRight(
        (text, { startIndex, endIndex }) =>
          text.slice(0, startIndex) + text.slice(endIndex),
        source,
      ),
  };
}

Parser.init().then(async () => {
  const results = {};
  for (const file of process.argv.slice(2)) {
    results[file] = await parse(file);
  }
  process.stdout.write(JSON.stringify(results));
});
