// Only `loadFormats` imports this, which keeps the parsers out of start-up.
export { exportCsv, exportVCard } from '@roundbrush/core/contacts/export';
export { readMessage } from '@roundbrush/core/contacts/message';
export { entriesOf, openContactFile } from '@roundbrush/core/contacts/source';
