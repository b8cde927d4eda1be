#!/usr/bin/env bash
# Usage: restore.sh BACKUP_DIRECTORY. DATABASE_URL must name an empty database, with no server running on it.
set -euo pipefail
umask 077
backup_directory=$1

pg_restore --no-owner --single-transaction --dbname="$DATABASE_URL" "$backup_directory/database.dump"
cp --recursive --no-target-directory "$backup_directory/files" "$FILE_STORAGE_DIRECTORY"
