import { type ColumnDefinitionBuilder, type Kysely, sql } from 'kysely';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const key = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();
const owner = (column: ColumnDefinitionBuilder) =>
  column.notNull().references('users.id').onDelete('cascade');

export async function up({ schema }: Kysely<unknown>) {
  const index = (table: string, ...columns: string[]) =>
    schema
      .createIndex([table, 'by', ...columns].join('_'))
      .on(table)
      .columns(columns);

  const statements = [
    schema
      .createTable('secrets')
      .addColumn('name', 'text', key)
      .addColumn('value', 'text', required),

    schema
      .createTable('users')
      .addColumn('id', 'text', key)
      .addColumn('email', 'text', (column) => column.notNull().unique())
      .addColumn('password_hash', 'text', required)
      .addColumn('created_at', 'bigint', required)
      .addColumn('stamp', 'bigint', required)
      .addColumn('lost_at', 'bigint'),

    schema
      .createTable('tokens')
      .addColumn('id', 'text', key)
      .addColumn('user_id', 'text', owner)
      .addColumn('expires_at', 'bigint', required),
    index('tokens', 'user_id'),

    schema
      .createTable('reset_codes')
      .addColumn('email_key', 'text', key)
      .addColumn('code_key', 'text', required)
      .addColumn('tries', 'integer', required)
      .addColumn('expires_at', 'bigint', required),

    schema
      .createTable('attempts')
      .addColumn('email_key', 'text', required)
      .addColumn('address_key', 'text', required)
      .addColumn('rule', 'text', required)
      .addColumn('count', 'integer', required)
      .addColumn('expires_at', 'bigint', required)
      .addPrimaryKeyConstraint('attempts_key', [
        'email_key',
        'address_key',
        'rule',
      ]),

    schema
      .createTable('records')
      .addColumn('user_id', 'text', owner)
      .addColumn('id', 'text', required)
      .addColumn('table_name', 'text', required)
      .addColumn('stamp', 'bigint', required)
      .addColumn('body', 'text', required)
      .addColumn('times', 'text')
      .addColumn('merged_into', 'text')
      .addColumn('client_id', 'text')
      .addColumn('appointment_id', 'text')
      .addColumn('starts_at', 'bigint')
      .addPrimaryKeyConstraint('records_key', ['user_id', 'id', 'table_name']),
    index('records', 'user_id', 'stamp'),
    index('records', 'user_id', 'table_name', 'stamp'),
    ...['client_id', 'appointment_id', 'starts_at'].map((column) =>
      index('records', 'user_id', column).where(
        sql.ref(column),
        'is not',
        null,
      ),
    ),

    schema
      .createTable('writes')
      .addColumn('user_id', 'text', owner)
      .addColumn('id', 'text', required)
      .addColumn('record_id', 'text', required)
      .addColumn('outcome', 'text', required)
      .addColumn('expires_at', 'bigint', required)
      .addPrimaryKeyConstraint('writes_key', ['user_id', 'id']),
    index('writes', 'expires_at'),

    schema
      .createTable('runs')
      .addColumn('user_id', 'text', owner)
      .addColumn('id', 'text', required)
      .addColumn('last_stamp', 'bigint', required)
      .addPrimaryKeyConstraint('runs_key', ['user_id', 'id']),
  ];
  for (const statement of statements) await statement.execute();
}
