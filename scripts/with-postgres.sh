#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL cluster on loopback, then removes the cluster.
set -euo pipefail

if [ $# -eq 0 ]; then
  echo "usage: $0 COMMAND [ARGUMENT...]" >&2
  exit 2
fi

# Debian keeps the server's programs off the PATH.
initdb=$(command -v initdb || compgen -G '/usr/lib/postgresql/*/bin/initdb' | sort -V | tail -n 1) || {
  echo "PostgreSQL's initdb was not found. Install PostgreSQL, or put its programs on the PATH." >&2
  exit 1
}
bin=$(dirname "$initdb")
folder=$(mktemp -d)

# PostgreSQL refuses to run as root.
as_owner() {
  if [ "$(id -u)" -eq 0 ]; then (cd / && runuser -u postgres -- "$@"); else "$@"; fi
}

clean_up() {
  if [ -f "$folder/data/postmaster.pid" ]; then as_owner "$bin/pg_ctl" stop -s -D "$folder/data" -m immediate; fi
  rm -rf "$folder"
}
trap clean_up EXIT

password=$(node -p 'crypto.randomUUID()')
port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => s.close(void console.log(`${s.address().port}`)))')
echo "$password" >"$folder/password"
if [ "$(id -u)" -eq 0 ]; then chown -R postgres "$folder"; fi

as_owner "$bin/initdb" -D "$folder/data" -U fire --pwfile "$folder/password" -A scram-sha-256 -E UTF8 --no-locale --no-sync >/dev/null
as_owner "$bin/pg_ctl" start -s -w -D "$folder/data" -l "$folder/log" \
  -o "-c listen_addresses=127.0.0.1 -c port=$port -c unix_socket_directories='' -c max_connections=300" || {
  cat "$folder/log" >&2
  exit 1
}

TEST_DATABASE_URL="postgres://fire:$password@127.0.0.1:$port/postgres" "$@"
