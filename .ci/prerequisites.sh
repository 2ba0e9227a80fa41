# Sourced by .ci/run. Each provide_* function installs and starts only what is missing.

install_packages() {
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq "$@"
}

wait_until() {
  local deadline_seconds=$((SECONDS + 60))
  until "$@"; do
    if ((SECONDS > deadline_seconds)); then
      echo "Timed out waiting for: $*" >&2
      return 1
    fi
    sleep 1
  done
}

provide_chromium() {
  command -v "${CHROMIUM_PATH:-chromium}" >/dev/null || install_packages chromium
}

provide_poetry() {
  command -v poetry >/dev/null && return
  local poetry_directory=${XDG_CACHE_HOME:-$HOME/.cache}/poppyseed/poetry
  python3 -c 'import ensurepip' 2>/dev/null || install_packages python3-venv
  python3 -m venv "$poetry_directory"
  "$poetry_directory/bin/pip" install --quiet 'poetry>=2,<3'
  export PATH="$PATH:$poetry_directory/bin"
}

# Reads SQL from standard input. The postgres account connects under both peer and trust authentication.
execute_as_superuser() {
  (cd / && su postgres -c 'psql --quiet --no-align --tuples-only --set ON_ERROR_STOP=1')
}

drop_database_role() {
  execute_as_superuser <<SQL
SELECT format('DROP DATABASE %I WITH (FORCE)', datname) FROM pg_database WHERE datdba = '$1'::regrole \gexec
DROP ROLE $1;
SQL
}

# Exports DATABASE_URL for a role with a password, which is dropped with its databases on exit.
provide_postgresql() {
  compgen -G '/etc/postgresql/*/main' >/dev/null || install_packages postgresql
  local version cluster port status
  read -r version cluster port status _ < <(pg_lsclusters --no-header)
  [[ $status == online* ]] || pg_ctlcluster --skip-systemctl-redirect "$version" "$cluster" start
  wait_until pg_isready --quiet --host 127.0.0.1 --port "$port"
  export PGPORT=$port

  local role=poppyseed_ci_${EPOCHSECONDS}_$$ password
  password=$(python3 -c 'import secrets; print(secrets.token_hex())')
  execute_as_superuser <<<"CREATE ROLE $role LOGIN CREATEDB PASSWORD '$password'"
  trap "drop_database_role $role" EXIT
  export DATABASE_URL=postgresql://$role:$password@127.0.0.1:$port/$role
}

is_redis_responding() {
  [[ $(redis-cli ping 2>/dev/null) == PONG ]]
}

provide_redis() {
  command -v redis-server >/dev/null || install_packages redis-server
  is_redis_responding || redis-server --daemonize yes --bind 127.0.0.1 --save '' --dir /
  wait_until is_redis_responding
  export REDIS_URL=redis://127.0.0.1:6379/0
}
