// Metro turns an imported asset into a handle. Under Jest the handle is the file's path.
module.exports = {
  process: (_source, path) => ({ code: `module.exports = ${JSON.stringify(path)};` }),
};
