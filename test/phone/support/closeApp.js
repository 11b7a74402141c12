import { cleanupAsync } from '@testing-library/react-native/pure.js';

// The library's own cleanup first lets the event loop turn, when the server's answers would reach the app outside `act`.
afterEach(cleanupAsync);
