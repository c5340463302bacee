"""Operations on a whole account: the caller's profile and billing, suspension and deletion."""
