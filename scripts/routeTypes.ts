import { runExpo } from './expo';

// This is Expo's way to write the types of the routes without starting its dev server.
void runExpo(['customize', 'tsconfig.json']);
