const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const productionConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
// src/ and node_modules/ are outside this project root.
config.watchFolders = [path.dirname(__dirname)];
// The server's Python packages and the test output hold no app modules; do not crawl or watch them.
config.resolver.blockList = [config.resolver.blockList, /[\\/](\.venv|test-results)[\\/]/].flat();

module.exports = config;
