"""Create the function behind the search index."""

from alembic import op

revision = "0001"
down_revision = None

# Returns one key for each pair of adjacent characters. pg_trgm cannot serve the two-character
# words of Japanese, Chinese and Korean. A code point has 21 bits, so a pair fits in a bigint.
# The XOR with the group's hash gives each group its own posting lists, so the cost of a search
# does not depend on the size of other groups.
CREATE_FUNCTION = """
CREATE FUNCTION build_search_keys(group_id uuid, search_text text) RETURNS bigint[]
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE COST 1000 AS $$
DECLARE
    group_hash bigint := uuid_hash_extended(group_id, 0);
    search_keys bigint[] := '{}';
    current_character text;
    previous_code bigint;
BEGIN
    FOREACH current_character IN ARRAY string_to_array(search_text, NULL) LOOP
        IF previous_code IS NOT NULL THEN
            search_keys := array_append(
                search_keys, group_hash # ((previous_code << 21) | ascii(current_character))
            );
        END IF;
        previous_code := ascii(current_character);
    END LOOP;
    RETURN search_keys;
END
$$
"""


def upgrade() -> None:
    op.execute(CREATE_FUNCTION)


def downgrade() -> None:
    op.execute("DROP FUNCTION build_search_keys")
