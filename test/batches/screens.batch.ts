// It mocks the navigation library, so it must load before any test file does.
import '../support/screen-harness';

import { describeBatch } from '../support/describe-batch';

describeBatch('src/screens');
