#!/bin/bash
# Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL cluster:
#   test/support/with-postgres.sh npx vitest run test/api
set -euo pipefail

bin=$(find /usr/lib/postgresql -maxdepth 2 -name bin 2>/dev/null | sort -V | tail -1 || true)
if [ ! -x "$bin/initdb" ]; then
  echo 'PostgreSQL is not installed. On Debian: apt-get install postgresql' >&2
  exit 1
fi

cluster=$(mktemp -d /tmp/roundbrush-postgres-XXXXXX)
as_owner=()
# PostgreSQL refuses to run as root.
if [ "$(id -u)" = 0 ]; then
  chown postgres "$cluster"
  as_owner=(setpriv --reuid postgres --regid postgres --init-groups)
fi
postgres() { (cd "$cluster" && "${as_owner[@]}" "$bin/$1" "${@:2}" >/dev/null); }

clean_up() {
  postgres pg_ctl stop -D data -m immediate || true
  rm -rf "$cluster"
}
trap clean_up EXIT

port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => {
  process.stdout.write(String(s.address().port));
  s.close();
})")
postgres initdb -D data -U postgres -A trust -E UTF8 --no-locale --no-sync
postgres pg_ctl start -D data -l log -w -o "-h 127.0.0.1 -p $port -k $cluster"

TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
