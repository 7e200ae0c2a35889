const formatStack = Error.prepareStackTrace;

// Sequelize reads the stack of an empty error for each query, in case the query fails. Applying
// source maps to all of those would take a tenth of the suite's time.
Error.prepareStackTrace = (error, callSites) =>
  !error.message && callSites[0]?.getFileName()?.includes('sequelize')
    ? String(error)
    : formatStack(error, callSites);
