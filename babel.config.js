module.exports = {
  presets: ['babel-preset-expo'],
  // On a phone the console is the system log, and a library's warning can quote private data.
  env: { production: { plugins: ['transform-remove-console'] } },
};
