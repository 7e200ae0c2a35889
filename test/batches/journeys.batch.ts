import { describeBatch } from '../support/describe-batch';

describeBatch('test');
