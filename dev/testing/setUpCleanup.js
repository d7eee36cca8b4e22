require('@testing-library/react-native/dont-cleanup-after-each');

const { cleanupAsync } = require('@testing-library/react-native');

// The library's own hook yields before it unmounts, so a timer could update the tree outside `act`.
afterEach(cleanupAsync);
