async def test_codes_differ_between_requests(request_code):
    # Three random codes are all equal with a probability of 1e-12.
    codes = {await request_code() for _ in range(3)}

    assert len(codes) > 1
