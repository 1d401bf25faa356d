module.exports = ({ config }) => ({
  ...config,
  extra: { builtAt: new Date().toISOString() },
})
