from sqlalchemy import text

SELECT_STATE = text("""
    SELECT
        latest.version,
        latest.nonce,
        EXISTS (SELECT FROM sync_checkpoints WHERE version = :until AND nonce = :nonce) AS is_cursor_known,
        CASE WHEN latest.version = :since THEN false ELSE
            EXISTS (SELECT FROM scope_members WHERE user_id = :user_id AND version > :since)
            OR 0 < (
                -- A count, because EXISTS makes the planner expect an early match and scan all memberships.
                SELECT count(*) FROM changes JOIN scope_members AS member USING (scope_id)
                WHERE member.user_id = :user_id AND member.is_active AND changes.version > :since
            )
        END AS has_changes
    FROM (SELECT version, nonce FROM sync_checkpoints ORDER BY version DESC LIMIT 1) AS latest
""")

SELECT_RESET_SCOPE_IDS = text("""
    SELECT scope_id FROM scope_members WHERE user_id = :user_id AND version > :since AND version <= :until
""")

SELECT_CHANGES = text("""
    WITH new_scopes AS (
        SELECT scope_id FROM scope_members
        WHERE user_id = :user_id AND is_active AND version > :since AND version <= :until
    ),
    pending AS (
        -- Scopes that the phone has: what changed.
        SELECT changes.* FROM changes JOIN scope_members AS member USING (scope_id)
        WHERE member.user_id = :user_id AND member.is_active AND member.version <= :since AND changes.version > :since
        UNION ALL
        -- New scopes: everything but history.
        SELECT current.* FROM new_scopes CROSS JOIN LATERAL (
            SELECT * FROM changes
            WHERE scope_id = new_scopes.scope_id AND history_position IS NULL AND NOT is_deleted
            OFFSET 0  -- Keeps the index lookup for each scope.
        ) AS current
        UNION ALL
        -- New scopes: the latest history.
        SELECT history.* FROM new_scopes CROSS JOIN LATERAL (
            SELECT * FROM changes
            WHERE scope_id = new_scopes.scope_id AND history_position <= :until AND NOT is_deleted
            ORDER BY history_position DESC LIMIT :history_size
        ) AS history
    )
    SELECT coalesce(history_position, 0), scope_id, collection, entity_id FROM pending
    WHERE (coalesce(history_position, 0), scope_id, collection, entity_id)
        > (:history_position, :scope_id, :collection, :entity_id)
    ORDER BY 1, 2, 3, 4
    LIMIT :page_size
""")
