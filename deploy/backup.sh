#!/usr/bin/env bash
# Usage: backup.sh BACKUP_DIRECTORY. Reads DATABASE_URL and FILE_STORAGE_DIRECTORY. The server can keep running.
set -euo pipefail
umask 077
backup_directory=$1

mkdir "$backup_directory"
# The database comes first: a file is stored before the row that refers to it.
pg_dump --format=custom --file="$backup_directory/database.dump" "$DATABASE_URL"
mkdir --parents "$FILE_STORAGE_DIRECTORY"
cp --recursive "$FILE_STORAGE_DIRECTORY" "$backup_directory/files"
