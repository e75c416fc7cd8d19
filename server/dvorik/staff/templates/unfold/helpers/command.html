{# Replaces unfold's command palette, which searches registered models. The console has none. #}
