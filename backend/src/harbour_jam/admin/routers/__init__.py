"""One module per section. The factory adds the admin and CSRF checks to every route."""
