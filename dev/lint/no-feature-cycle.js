import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import typescript from 'typescript';

const FEATURE_DIRECTORY_PATTERN = /^.*[\\/]features[\\/][^\\/]+/;

const dependenciesByFeature = new Map();

function getFeatureDirectory(filePath) {
  return FEATURE_DIRECTORY_PATTERN.exec(filePath)?.[0];
}

function getImportedFeature(filePath, specifier) {
  if (!specifier.startsWith('.')) return undefined;
  const feature = getFeatureDirectory(path.resolve(path.dirname(filePath), specifier));
  return feature === getFeatureDirectory(filePath) ? undefined : feature;
}

function readDependencies(feature) {
  const filePaths = readdirSync(feature, { recursive: true })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .map((fileName) => path.join(feature, fileName));
  return filePaths.flatMap((filePath) => {
    const { importedFiles } = typescript.preProcessFile(readFileSync(filePath, 'utf8'));
    return importedFiles.flatMap(({ fileName }) => getImportedFeature(filePath, fileName) ?? []);
  });
}

/** Returns the features on an import chain from `feature` to `target`, or undefined. */
function findImportChain(feature, target, visitedFeatures = new Set()) {
  if (feature === target) return [target];
  if (visitedFeatures.has(feature)) return undefined;
  visitedFeatures.add(feature);

  if (!dependenciesByFeature.has(feature))
    dependenciesByFeature.set(feature, readDependencies(feature));
  for (const dependency of dependenciesByFeature.get(feature)) {
    const chain = findImportChain(dependency, target, visitedFeatures);
    if (chain) return [feature, ...chain];
  }
  return undefined;
}

/** Unlike import/no-cycle, treats each feature directory as one module. */
export const noFeatureCycleRule = {
  create: (context) => ({
    ImportDeclaration(node) {
      const feature = getImportedFeature(context.filename, node.source.value);
      const chain = feature && findImportChain(feature, getFeatureDirectory(context.filename));
      if (!chain) return;
      const featureNames = chain.map((directory) => path.basename(directory));
      context.report({
        node,
        message: `Import cycle between features: ${featureNames.join(' → ')}`,
      });
    },
  }),
};
