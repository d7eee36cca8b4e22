// Paths are relative to the working directory, which is the generated project.

const { execFileSync } = require('node:child_process');
const fs = require('node:fs');

const { XML } = require('expo/config-plugins');

function readText(filePath) {
  return fs.readFileSync(filePath, 'utf8');
}

function readXml(filePath) {
  return XML.parseXMLAsync(readText(filePath));
}

function runAutolinking(command, platform) {
  const commandArguments = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync('npx', commandArguments, { encoding: 'utf8' }));
}

module.exports = { readText, readXml, runAutolinking };
